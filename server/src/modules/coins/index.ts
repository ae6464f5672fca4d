import type { Module } from '../module.ts';
import { coinErrors } from './coin.errors.ts';
import { walletUpdateEvent } from './coin.events.ts';
import { coinLedgerEntryModel } from './coinLedgerEntry.model.ts';

export const coinsModule: Module = {
  models: [coinLedgerEntryModel],
  errors: coinErrors,
  serverEvents: [walletUpdateEvent],
};
