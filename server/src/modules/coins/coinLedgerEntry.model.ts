import { DataTypes, Model, type CreationOptional, type InferAttributes, type InferCreationAttributes } from 'sequelize';
import { buildTimeOrderedIdAttribute, type ModelDefinition } from '../../db/model.ts';
import type { LedgerReason } from './coin.schemas.ts';

export class CoinLedgerEntry extends Model<InferAttributes<CoinLedgerEntry>, InferCreationAttributes<CoinLedgerEntry>> {
  declare id: CreationOptional<string>;
  declare profileId: string;
  declare amount: number;
  declare reason: LedgerReason;
  /** With `profileId` and `reason`, the idempotency key. */
  declare refId: string | null;
  declare eventId: string | null;
  declare createdAt: Date;
}

export const coinLedgerEntryModel: ModelDefinition = {
  initialize: (sequelize) =>
    CoinLedgerEntry.init(
      {
        id: buildTimeOrderedIdAttribute(),
        profileId: DataTypes.UUID,
        amount: DataTypes.INTEGER,
        reason: DataTypes.TEXT,
        refId: DataTypes.UUID,
        eventId: DataTypes.UUID,
        createdAt: DataTypes.DATE,
      },
      { sequelize },
    ),
};
