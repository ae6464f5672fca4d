import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import type { ModelDefinition } from '../../db/model.ts';

export type LoginCodePurpose = 'member_sign_in' | 'staff_sign_in' | 'account_deletion';

export class LoginCode extends Model<InferAttributes<LoginCode>, InferCreationAttributes<LoginCode>> {
  declare email: string;
  declare purpose: LoginCodePurpose;
  declare codeHash: string;
  declare attemptCount: number;
  declare expiresAt: Date;
}

export const loginCodeModel: ModelDefinition = {
  initialize: (sequelize) =>
    LoginCode.init(
      {
        email: { type: DataTypes.TEXT, primaryKey: true },
        purpose: { type: DataTypes.TEXT, primaryKey: true },
        codeHash: DataTypes.TEXT,
        attemptCount: DataTypes.INTEGER,
        expiresAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
