import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { buildRandomIdAttribute, type ModelDefinition } from '../../db/model.ts';

/** A verified email address. It has no profile until onboarding completes. */
export class Account extends Model<InferAttributes<Account>, InferCreationAttributes<Account>> {
  declare id: CreationOptional<string>;
  declare email: string;
  declare createdAt: Date;
}

export const accountModel: ModelDefinition = {
  initialize: (sequelize) =>
    Account.init({ id: buildRandomIdAttribute(), email: DataTypes.TEXT, createdAt: DataTypes.DATE }, { sequelize }),
};
