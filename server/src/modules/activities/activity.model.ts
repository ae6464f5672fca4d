import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { buildRandomIdAttribute, type ModelDefinition } from '../../db/model.ts';
import type { ActivityCode } from './activity.schemas.ts';

export class Activity extends Model<InferAttributes<Activity>, InferCreationAttributes<Activity>> {
  declare id: CreationOptional<string>;
  declare code: ActivityCode;
  /** The Monday of a weekly activity's ISO week. */
  declare weekStart: string | null;
  declare title: string;
  declare reward: number;
}

export const activityModel: ModelDefinition = {
  initialize: (sequelize) =>
    Activity.init(
      {
        id: buildRandomIdAttribute(),
        code: DataTypes.TEXT,
        weekStart: DataTypes.DATEONLY,
        title: DataTypes.TEXT,
        reward: DataTypes.INTEGER,
      },
      { sequelize },
    ),
};
