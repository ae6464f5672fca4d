import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { buildRandomIdAttribute, type ModelDefinition } from '../../db/model.ts';

export class Session extends Model<InferAttributes<Session>, InferCreationAttributes<Session>> {
  declare id: CreationOptional<string>;
  declare accountId: string;
  declare tokenHash: string;
  declare expiresAt: Date;
}

export const sessionModel: ModelDefinition = {
  initialize: (sequelize) =>
    Session.init(
      { id: buildRandomIdAttribute(), accountId: DataTypes.UUID, tokenHash: DataTypes.TEXT, expiresAt: DataTypes.DATE },
      { sequelize },
    ),
};
