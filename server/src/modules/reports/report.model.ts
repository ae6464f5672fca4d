import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { buildTimeOrderedIdAttribute, type ModelDefinition } from '../../db/model.ts';
import type { ReportReason, ReportStatus, ReportTargetType, SnapshotMessage } from './report.schemas.ts';

/** The snapshot owns the files at `key`, so they outlast the upload at `sourceKey`. */
export interface PhotoCopy {
  key: string;
  sourceKey: string;
}

export interface StoredSnapshot {
  profile: { firstName: string; age: number; bio: string; photos: PhotoCopy[] } | null;
  event: { title: string; description: string; placeName: string; startsAt: string; cover: PhotoCopy | null } | null;
  messages: SnapshotMessage[];
}

export class Report extends Model<InferAttributes<Report>, InferCreationAttributes<Report>> {
  declare id: CreationOptional<string>;
  declare reporterId: string;
  /** The reported profile, the event's host or the message's sender. */
  declare reportedId: string;
  declare targetType: ReportTargetType;
  declare targetId: string;
  declare reason: ReportReason;
  declare details: string;
  /** Null once its retention period has ended. */
  declare snapshot: StoredSnapshot | null;
  declare status: ReportStatus;
  declare createdAt: Date;
  declare resolvedAt: Date | null;
}

export const reportModel: ModelDefinition = {
  initialize: (sequelize) =>
    Report.init(
      {
        id: buildTimeOrderedIdAttribute(),
        reporterId: DataTypes.UUID,
        reportedId: DataTypes.UUID,
        targetType: DataTypes.TEXT,
        targetId: DataTypes.UUID,
        reason: DataTypes.TEXT,
        details: DataTypes.TEXT,
        snapshot: DataTypes.JSONB,
        status: DataTypes.TEXT,
        createdAt: DataTypes.DATE,
        resolvedAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
