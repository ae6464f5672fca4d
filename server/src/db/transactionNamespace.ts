import { AsyncLocalStorage } from 'node:async_hooks';
import { Transaction } from 'sequelize';

const storage = new AsyncLocalStorage<Map<string, unknown>>();

/** The part of the cls-hooked interface that `Sequelize.useCLS` calls, so that queries join the open transaction. */
export const transactionNamespace = {
  run(callback: (store: Map<string, unknown>) => void): void {
    const store = new Map(storage.getStore());
    storage.run(store, callback, store);
  },
  bind: <Callback extends () => unknown>(callback: Callback) => AsyncLocalStorage.bind(callback),
  get: (key: string) => storage.getStore()?.get(key),
  set: (key: string, value: unknown) => storage.getStore()?.set(key, value),
};

export function getCurrentTransaction(): Transaction | undefined {
  const transaction = transactionNamespace.get('transaction');
  return transaction instanceof Transaction ? transaction : undefined;
}
