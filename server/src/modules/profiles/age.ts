import { getUtcDate } from '../../lib/dates.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import { profileErrors } from './profile.errors.ts';
import { intentSchema, type Intent } from './profile.schemas.ts';

/** Age in whole years. A birthday starts at midnight UTC, as in `buildAgeExpression`. */
export function getAge(birthDate: string, now: Date): number {
  const today = getUtcDate(now);
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return parseInt(today) - parseInt(birthDate) - (hasHadBirthday ? 0 : 1);
}

/** SQL for the age of the `profiles` row at `alias`. The statement must bind `$now`. */
export function buildAgeExpression(alias: string): string {
  return `date_part('year', age($now::timestamptz AT TIME ZONE 'UTC', ${alias}.birth_date::timestamp))`;
}

export function listAllowedIntents(age: number): Intent[] {
  return age >= LIMITS.adultAge ? intentSchema.options : ['friends'];
}

export function assertIntentAllowed(intent: Intent, age: number): void {
  if (!listAllowedIntents(age).includes(intent)) {
    throw profileErrors.create('adults_only', `intent (${intent}) requires age ${LIMITS.adultAge}`);
  }
}
