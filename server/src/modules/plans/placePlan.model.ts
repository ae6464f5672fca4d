import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
} from 'sequelize';
import { buildRandomIdAttribute, type ModelDefinition } from '../../db/model.ts';
import { Place } from '../places/place.model.ts';
import type { ActivityType, DayPeriod } from './plan.schemas.ts';

export class PlacePlan extends Model<InferAttributes<PlacePlan>, InferCreationAttributes<PlacePlan>> {
  declare id: CreationOptional<string>;
  declare profileId: string;
  declare placeId: string;
  /** The date and the window are in the place's time zone. */
  declare date: string;
  declare windowStart: string;
  declare windowEnd: string;
  declare dayPeriod: DayPeriod;
  declare activityType: ActivityType;
  declare expiresAt: Date;
  declare createdAt: Date;
  declare isArchived: CreationOptional<boolean>;

  declare place: NonAttribute<Place>;
}

export const placePlanModel: ModelDefinition = {
  initialize: (sequelize) =>
    PlacePlan.init(
      {
        id: buildRandomIdAttribute(),
        profileId: DataTypes.UUID,
        placeId: DataTypes.UUID,
        date: DataTypes.DATEONLY,
        windowStart: DataTypes.TIME,
        windowEnd: DataTypes.TIME,
        dayPeriod: DataTypes.TEXT,
        activityType: DataTypes.TEXT,
        expiresAt: DataTypes.DATE,
        createdAt: DataTypes.DATE,
        isArchived: { type: DataTypes.BOOLEAN, defaultValue: false },
      },
      { sequelize },
    ),
  associate() {
    PlacePlan.belongsTo(Place, { as: 'place' });
  },
};
