import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import type { ModelDefinition } from '../../db/model.ts';

export class Block extends Model<InferAttributes<Block>, InferCreationAttributes<Block>> {
  declare blockerId: string;
  declare blockedId: string;
  declare createdAt: Date;
}

export const blockModel: ModelDefinition = {
  initialize: (sequelize) =>
    Block.init(
      {
        blockerId: { type: DataTypes.UUID, primaryKey: true },
        blockedId: { type: DataTypes.UUID, primaryKey: true },
        createdAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
