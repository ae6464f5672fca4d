import { vi } from 'vitest';

const TIMEOUT_MS = 30_000;

/** Polls `getValue` until it returns a truthy value, and returns that. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, { timeout: TIMEOUT_MS });
}
