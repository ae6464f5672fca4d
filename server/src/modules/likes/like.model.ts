import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import type { ModelDefinition } from '../../db/model.ts';
import type { SingleIntent } from '../profiles/profile.schemas.ts';
import type { LikeKind } from './like.schemas.ts';

export class Like extends Model<InferAttributes<Like>, InferCreationAttributes<Like>> {
  declare fromId: string;
  declare toId: string;
  declare placeId: string | null;
  declare kind: LikeKind;
  /** Null for a pass. */
  declare intent: SingleIntent | null;
  /**
   * A first like that failed the discovery predicate, which a shared event makes possible. Refusing it would reveal
   * the recipient's settings, so it is stored and never listed.
   */
  declare isConcealed: CreationOptional<boolean>;
  declare createdAt: Date;
}

export const likeModel: ModelDefinition = {
  initialize: (sequelize) =>
    Like.init(
      {
        fromId: { type: DataTypes.UUID, primaryKey: true },
        toId: { type: DataTypes.UUID, primaryKey: true },
        placeId: DataTypes.UUID,
        kind: DataTypes.TEXT,
        intent: DataTypes.TEXT,
        isConcealed: { type: DataTypes.BOOLEAN, defaultValue: false },
        createdAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
