import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { buildTimeOrderedIdAttribute, type ModelDefinition } from '../../db/model.ts';
import type { NotificationKind } from './notification.schemas.ts';

export class Notification extends Model<InferAttributes<Notification>, InferCreationAttributes<Notification>> {
  declare id: CreationOptional<string>;
  declare recipientId: string;
  declare kind: Exclude<NotificationKind, 'message'>;
  declare actorId: string | null;
  declare placeId: string | null;
  declare startsAt: Date | null;
  declare matchId: string | null;
  declare meetupId: string | null;
  declare eventId: string | null;
  /** A copy, so that a later title does not reach a member who has lost access to the event. */
  declare eventTitle: string | null;
  declare isRead: CreationOptional<boolean>;
  declare createdAt: Date;
}

export const notificationModel: ModelDefinition = {
  initialize: (sequelize) =>
    Notification.init(
      {
        id: buildTimeOrderedIdAttribute(),
        recipientId: DataTypes.UUID,
        kind: DataTypes.TEXT,
        actorId: DataTypes.UUID,
        placeId: DataTypes.UUID,
        startsAt: DataTypes.DATE,
        matchId: DataTypes.UUID,
        meetupId: DataTypes.UUID,
        eventId: DataTypes.UUID,
        eventTitle: DataTypes.TEXT,
        isRead: { type: DataTypes.BOOLEAN, defaultValue: false },
        createdAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
