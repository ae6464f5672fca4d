import { DataTypes, Model, type InferAttributes, type InferCreationAttributes, type NonAttribute } from 'sequelize';
import type { ModelDefinition } from '../../db/model.ts';
import { StaffMember } from './staffMember.model.ts';

export class StaffSession extends Model<InferAttributes<StaffSession>, InferCreationAttributes<StaffSession>> {
  declare tokenHash: string;
  declare staffId: string;
  declare expiresAt: Date;

  declare staff?: NonAttribute<StaffMember>;
}

export const staffSessionModel: ModelDefinition = {
  initialize: (sequelize) =>
    StaffSession.init(
      { tokenHash: { type: DataTypes.TEXT, primaryKey: true }, staffId: DataTypes.UUID, expiresAt: DataTypes.DATE },
      { sequelize },
    ),
  associate() {
    StaffSession.belongsTo(StaffMember, { as: 'staff' });
  },
};
