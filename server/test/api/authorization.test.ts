import { beforeAll, describe, expect, it, vi } from 'vitest';
import type { z } from 'zod';
import type { TestMember } from '../factories/profiles.ts';
import { CALLER_NAMES, type Access, type CallerName } from './access.ts';
import { buildMatrix } from './matrix/index.ts';
import { operations, type Operation } from './operations.ts';
import { setUpApi } from './setUpApi.ts';

interface Delivery {
  recipientId: string;
  schema?: z.ZodType;
  payload: unknown;
}

const api = setUpApi();

const convertToJson = (value: unknown) => JSON.parse(JSON.stringify(value));

/** The outcome of one call, and what it delivered: its response and the socket events that it caused. */
async function recordCall(operation: Operation, callerName: CallerName) {
  const emitSpy = vi.spyOn(api.context.realtime, 'emit');
  const { input } = api.getMatrixEntry(operation, callerName);
  const { outcome, body = null } = await api.callOperation(operation, callerName, input);
  const events = emitSpy.mock.calls.flatMap(([event, recipientIds, payload]) =>
    recipientIds.map((recipientId) => ({ recipientId, schema: event.payload, payload: convertToJson(payload) })),
  );
  emitSpy.mockRestore();

  const members: Partial<Record<CallerName, TestMember>> = api.fixture.members;
  const recipientId = members[callerName]?.id ?? callerName;
  const response = { recipientId, schema: outcome === 'ok' ? operation.resultSchema : undefined, payload: body };
  return { outcome, deliveries: [response, ...events] };
}

function listForbiddenValues(recipientId: string) {
  const { members, ownerPrivateValues } = api.fixture;
  const { owner, blocked } = members;
  const others = Object.values(members).filter(({ id }) => id !== recipientId);
  return [
    ...others.flatMap(({ accountId, emailHash, inviteCode, token }) => [accountId, emailHash, inviteCode, token]),
    ...(recipientId === 'moderator' ? [] : others.map(({ email }) => email)),
    ...(recipientId === owner.id ? [] : ownerPrivateValues),
    ...(recipientId === blocked.id ? [owner.firstName, ...owner.photos] : []),
  ];
}

it('has one matrix entry for each operation and socket event', () => {
  expect(Object.keys(buildMatrix(api.fixture)).toSorted()).toEqual(operations.map(({ name }) => name).toSorted());
});

describe.each(operations)('$name', (operation) => {
  const outcomeByCaller: Partial<Access> = {};
  const deliveries: Delivery[] = [];

  beforeAll(async () => {
    for (const callerName of CALLER_NAMES) {
      const call = await recordCall(operation, callerName);
      outcomeByCaller[callerName] = call.outcome;
      deliveries.push(...call.deliveries);
    }
  });

  it('gives each caller the outcome in the matrix', () => {
    expect(outcomeByCaller).toEqual(api.getMatrixEntry(operation).access);
  });

  it("delivers no other member's private value", () => {
    const leakedValues = deliveries.flatMap(({ recipientId, payload }) =>
      listForbiddenValues(recipientId).filter((value) => JSON.stringify(payload).includes(value)),
    );

    expect(leakedValues).toEqual([]);
  });

  it('delivers exactly the fields of its schemas', () => {
    const typedDeliveries = deliveries.filter(({ schema }) => schema);

    for (const { schema, payload } of typedDeliveries) expect(payload).toEqual(schema?.parse(payload));
  });
});
