import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import type { ModelDefinition } from '../../db/model.ts';

export class PushToken extends Model<InferAttributes<PushToken>, InferCreationAttributes<PushToken>> {
  declare sessionId: string;
  declare token: string;
}

export const pushTokenModel: ModelDefinition = {
  initialize: (sequelize) =>
    PushToken.init({ sessionId: { type: DataTypes.UUID, primaryKey: true }, token: DataTypes.TEXT }, { sequelize }),
};
