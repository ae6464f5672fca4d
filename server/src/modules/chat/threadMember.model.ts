import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import type { ModelDefinition } from '../../db/model.ts';

export class ThreadMember extends Model<InferAttributes<ThreadMember>, InferCreationAttributes<ThreadMember>> {
  declare threadId: string;
  declare profileId: string;
  declare lastReadSequence: number;
  declare lastReadAt: Date | null;
  declare joinedAt: Date;
}

export const threadMemberModel: ModelDefinition = {
  initialize: (sequelize) =>
    ThreadMember.init(
      {
        threadId: { type: DataTypes.UUID, primaryKey: true },
        profileId: { type: DataTypes.UUID, primaryKey: true },
        lastReadSequence: DataTypes.INTEGER,
        lastReadAt: DataTypes.DATE,
        joinedAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
