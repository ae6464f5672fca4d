import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { buildRandomIdAttribute, type ModelDefinition } from '../../db/model.ts';
import type { SingleIntent } from '../profiles/profile.schemas.ts';

export class Match extends Model<InferAttributes<Match>, InferCreationAttributes<Match>> {
  declare id: CreationOptional<string>;
  /** The lesser of the two profile ids. */
  declare aId: string;
  declare bId: string;
  declare placeId: string | null;
  declare intent: SingleIntent;
  declare status: 'active' | 'unmatched' | 'blocked';
  declare chatUnlocked: boolean;
  declare unlockedBy: string | null;
  declare createdAt: Date;
  declare endedAt: Date | null;
}

export const matchModel: ModelDefinition = {
  initialize: (sequelize) =>
    Match.init(
      {
        id: buildRandomIdAttribute(),
        aId: DataTypes.UUID,
        bId: DataTypes.UUID,
        placeId: DataTypes.UUID,
        intent: DataTypes.TEXT,
        status: DataTypes.TEXT,
        chatUnlocked: DataTypes.BOOLEAN,
        unlockedBy: DataTypes.UUID,
        createdAt: DataTypes.DATE,
        endedAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
