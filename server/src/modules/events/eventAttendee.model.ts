import { DataTypes, Model, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import type { ModelDefinition } from '../../db/model.ts';

/** `left` also follows a declined invitation and leaving the waitlist. */
export type AttendanceStatus = 'invited' | 'joined' | 'waitlisted' | 'removed' | 'left';

export class EventAttendee extends Model<InferAttributes<EventAttendee>, InferCreationAttributes<EventAttendee>> {
  declare eventId: string;
  declare profileId: string;
  declare status: AttendanceStatus;
  /** The `refId` of the latest join's charge and refund. */
  declare joinId: string | null;
  declare invitedAt: Date | null;
  declare joinedAt: Date | null;
}

export const eventAttendeeModel: ModelDefinition = {
  initialize: (sequelize) =>
    EventAttendee.init(
      {
        eventId: { type: DataTypes.UUID, primaryKey: true },
        profileId: { type: DataTypes.UUID, primaryKey: true },
        status: DataTypes.TEXT,
        joinId: DataTypes.UUID,
        invitedAt: DataTypes.DATE,
        joinedAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
