import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import type { ModelDefinition } from '../../db/model.ts';
import type { NotificationCategory } from './notification.schemas.ts';

export class NotificationMute extends Model<
  InferAttributes<NotificationMute>,
  InferCreationAttributes<NotificationMute>
> {
  declare profileId: string;
  declare category: NotificationCategory;
}

export const notificationMuteModel: ModelDefinition = {
  initialize: (sequelize) =>
    NotificationMute.init(
      { profileId: { type: DataTypes.UUID, primaryKey: true }, category: { type: DataTypes.TEXT, primaryKey: true } },
      { sequelize },
    ),
};
