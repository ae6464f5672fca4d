import type { Context } from '../../src/context.ts';

/** The running server that a factory creates rows on. Factories import no test runner, so that e2e tests share them. */
export interface FactoryTarget {
  context: Context;
}
