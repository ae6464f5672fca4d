import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import type { ModelDefinition } from '../../db/model.ts';
import type { ThreadKind } from './thread.schemas.ts';

export class Thread extends Model<InferAttributes<Thread>, InferCreationAttributes<Thread>> {
  /** The id of the match or event. */
  declare id: string;
  declare kind: ThreadKind;
  declare lastSequence: number;
}

export const threadModel: ModelDefinition = {
  initialize: (sequelize) =>
    Thread.init(
      { id: { type: DataTypes.UUID, primaryKey: true }, kind: DataTypes.TEXT, lastSequence: DataTypes.INTEGER },
      { sequelize },
    ),
};
