import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { buildTimeOrderedIdAttribute, type ModelDefinition } from '../../db/model.ts';
import type { AuditAction } from './audit.schemas.ts';

export class AuditEntry extends Model<InferAttributes<AuditEntry>, InferCreationAttributes<AuditEntry>> {
  declare id: CreationOptional<string>;
  /** The staff member who acted. The other ids name what they acted on. */
  declare actorId: string | null;
  declare action: AuditAction;
  declare profileId: string | null;
  declare reportId: string | null;
  declare eventId: string | null;
  declare placeId: string | null;
  declare suggestionId: string | null;
  declare offerId: string | null;
  declare staffId: string | null;
  declare createdAt: Date;
}

export const auditEntryModel: ModelDefinition = {
  initialize: (sequelize) =>
    AuditEntry.init(
      {
        id: buildTimeOrderedIdAttribute(),
        actorId: DataTypes.UUID,
        action: DataTypes.TEXT,
        profileId: DataTypes.UUID,
        reportId: DataTypes.UUID,
        eventId: DataTypes.UUID,
        placeId: DataTypes.UUID,
        suggestionId: DataTypes.UUID,
        offerId: DataTypes.UUID,
        staffId: DataTypes.UUID,
        createdAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
