import type { Transaction } from 'sequelize';
import { getCurrentTransaction } from './transactionNamespace.ts';

/** Replaces `Transaction.afterCommit`, whose hooks Sequelize 6 runs even when COMMIT fails. */
export const commitCallbacksByTransaction = new WeakMap<Transaction, (() => void)[]>();

/** Runs `callback` once the open transaction has committed, or at once if there is none. */
export function runAfterCommit(callback: () => void): void {
  const transaction = getCurrentTransaction();
  const commitCallbacks = transaction && commitCallbacksByTransaction.get(transaction);
  if (commitCallbacks) commitCallbacks.push(callback);
  else callback();
}
