import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { buildTimeOrderedIdAttribute, type ModelDefinition } from '../../db/model.ts';
import type { StaffRole } from './staff.schemas.ts';

export class StaffMember extends Model<InferAttributes<StaffMember>, InferCreationAttributes<StaffMember>> {
  declare id: CreationOptional<string>;
  declare email: string;
  declare role: StaffRole;
  declare createdAt: Date;
  declare removedAt: Date | null;
}

export const staffMemberModel: ModelDefinition = {
  initialize: (sequelize) =>
    StaffMember.init(
      {
        id: buildTimeOrderedIdAttribute(),
        email: DataTypes.TEXT,
        role: DataTypes.TEXT,
        createdAt: DataTypes.DATE,
        removedAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
