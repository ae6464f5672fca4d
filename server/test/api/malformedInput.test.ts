import fc from 'fast-check';
import { assert, beforeAll, expect, it, vi } from 'vitest';
import { CALLER_NAMES } from './access.ts';
import { buildInputArbitrary, listFields } from './inputArbitrary.ts';
import { operations } from './operations.ts';
import { setUpApi } from './setUpApi.ts';

const SEED = Number(process.env.FUZZ_SEED ?? 20270113);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 6);
const SERVER_ERROR_PATTERN = /^(internal_error|(service|storage|mail)_unavailable|5\d\d)$/;

const api = setUpApi();

// A rate-limited request would not reach the validation or the service.
beforeAll(() => void vi.spyOn(api.context.rateLimiter, 'consume').mockResolvedValue());

function listExistingIds() {
  const { ids, blockedIds, staffTargetIds, members, staff } = api.fixture;
  const callerIds = Object.values({ ...members, ...staff }).map(({ id }) => id);
  return [...new Set([ids, blockedIds, staffTargetIds, callerIds].flatMap(Object.values))];
}

it.each(operations.filter((operation) => listFields(operation).length > 0))(
  '$name answers no input with a server error',
  async (operation) => {
    const { access, input: validInput } = api.getMatrixEntry(operation);
    // An operation that admits a newcomer does the most for one.
    const callerName = (['newcomer', ...CALLER_NAMES] as const).find((name) => access[name] === 'ok');
    assert(callerName);

    const property = fc.asyncProperty(buildInputArbitrary(operation, validInput, listExistingIds()), async (input) => {
      const { outcome } = await api.callOperation(operation, callerName, input);
      expect(outcome).not.toMatch(SERVER_ERROR_PATTERN);
    });

    const numRuns = RUNS_PER_FIELD * listFields(operation).length;
    await fc.assert(property, { seed: SEED, numRuns, unbiased: true, endOnFailure: true });
  },
);
