import { expect, it } from 'vitest';
import { z } from 'zod';
import { serverEvents } from '../../src/modules/index.ts';
import { operations } from './operations.ts';

const PRIVATE_FIELD_PATTERN =
  /^(email|birth|home|preferences|\w+Genders|minAge|window|inviteCode|authId|accountId|visible|last(Active|Seen)|suspen)/;
const LOCATION_FIELD_PATTERN = /^(lat|lng|distance)/;

/** Their results hold the caller's own account, profile, plans or invite code. */
const OWN_DATA_OPERATION_NAMES = [
  'createPlan',
  'createProfile',
  'getOwnAccount',
  'getPlace',
  'getWallet',
  'listOwnPlans',
  'updatePlan',
  'updateProfile',
];

const memberOutputs = [
  ...operations.filter(({ isForStaff }) => !isForStaff),
  ...serverEvents.map(({ name, payload }) => ({ name, resultSchema: payload })),
];

/** The field names of each object within a JSON schema. */
function listObjects(node: unknown): string[][] {
  if (typeof node !== 'object' || node === null) return [];
  const { properties = {} } = node as { properties?: object };
  return [Object.keys(properties), ...Object.values(node).flatMap(listObjects)];
}

function listOutputNames(isMatchingObject: (fieldNames: string[]) => boolean) {
  return memberOutputs
    .filter(({ resultSchema }) => resultSchema && listObjects(z.toJSONSchema(resultSchema)).some(isMatchingObject))
    .map(({ name }) => name)
    .toSorted();
}

const hasField = (fieldNames: string[], pattern: RegExp) => fieldNames.some((name) => pattern.test(name));

it("declares private fields only in results about the caller's own data", () => {
  expect(listOutputNames((fieldNames) => hasField(fieldNames, PRIVATE_FIELD_PATTERN))).toEqual(
    OWN_DATA_OPERATION_NAMES,
  );
});

it('declares no position or distance on a member', () => {
  const isLocatedMember = (fieldNames: string[]) =>
    fieldNames.includes('firstName') && hasField(fieldNames, LOCATION_FIELD_PATTERN);

  expect(listOutputNames(isLocatedMember)).toEqual([]);
});
