import { getUtcDate } from '../../lib/dates.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import { profileErrors } from './profile.errors.ts';
import { intentSchema, type Intent } from './profile.schemas.ts';

/** With an offset, because PostgreSQL would look up a zone's name for each row. */
const UTC_NOW = "($now::timestamptz AT TIME ZONE INTERVAL '0')";

/** Age in whole years. A birthday starts at midnight UTC, as in `buildMinimumAgeCondition`. */
export function getAge(birthDate: string, now: Date): number {
  const today = getUtcDate(now);
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return parseInt(today) - parseInt(birthDate) - (hasHadBirthday ? 0 : 1);
}

/** The `profiles` row at `alias` is at least `age`, an SQL expression, years old. The statement must bind `$now`. */
export function buildMinimumAgeCondition(alias: string, age: string | number): string {
  return `(${alias}.birth_date <= ${UTC_NOW} - make_interval(years => ${age}))`;
}

export function listAllowedIntents(age: number): Intent[] {
  return age >= LIMITS.adultAge ? intentSchema.options : ['friends'];
}

export function assertIntentAllowed(intent: Intent, age: number): void {
  if (!listAllowedIntents(age).includes(intent)) {
    throw profileErrors.create('adults_only', `intent (${intent}) requires age ${LIMITS.adultAge}`);
  }
}
