import { DataTypes, type Sequelize } from 'sequelize';
import { v7 as generateUuidV7 } from 'uuid';

/** Attributes map columns to properties. Constraints and indexes are declared in the migrations only. */
export interface ModelDefinition {
  initialize: (sequelize: Sequelize) => unknown;
  associate?: () => void;
}

export function buildRandomIdAttribute() {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 };
}

/** For rows that are listed in insertion order. The id reveals its creation time. */
export function buildTimeOrderedIdAttribute() {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: () => generateUuidV7() };
}
