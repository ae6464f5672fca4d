import type { z } from 'zod';
import { commonErrors } from './errors.ts';

const MAX_REPORTED_ISSUE_COUNT = 10;

/** Parses `input`, or throws `validation_failed` with one `details` entry per invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const problems = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => [issue.path.join('.') || 'input', issue.message] as const);
  const message = problems.map(([field, problem]) => `${field}: ${problem}`).join('; ');
  throw commonErrors.create('validation_failed', message, Object.fromEntries(problems));
}
