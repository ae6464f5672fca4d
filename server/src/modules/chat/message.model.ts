import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { buildTimeOrderedIdAttribute, type ModelDefinition } from '../../db/model.ts';
import type { ChatMessage, SystemCode } from './message.schemas.ts';

export class Message extends Model<InferAttributes<Message>, InferCreationAttributes<Message>> {
  declare id: CreationOptional<string>;
  declare threadId: string;
  declare sequence: number;
  declare senderId: string;
  /** With `senderId`, the idempotency key of a text message. */
  declare clientId: string | null;
  declare kind: ChatMessage['kind'];
  declare body: string | null;
  declare systemCode: SystemCode | null;
  declare proposalId: string | null;
  declare removalReason: ChatMessage['removalReason'];
  declare createdAt: Date;
}

export const messageModel: ModelDefinition = {
  initialize: (sequelize) =>
    Message.init(
      {
        id: buildTimeOrderedIdAttribute(),
        threadId: DataTypes.UUID,
        sequence: DataTypes.INTEGER,
        senderId: DataTypes.UUID,
        clientId: DataTypes.UUID,
        kind: DataTypes.TEXT,
        body: DataTypes.TEXT,
        systemCode: DataTypes.TEXT,
        proposalId: DataTypes.UUID,
        removalReason: DataTypes.TEXT,
        createdAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
