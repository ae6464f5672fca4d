import { expect, it } from 'vitest';
import { coordinatesSchema, originQuerySchema, timestampSchema } from './schemas.ts';

it.each([
  ['+14:00', true],
  ['-12:00', true],
  ['+15:00', false],
  ['-23:59', false],
])('validates a timestamp with the offset %s as %s', (offset, isValid) => {
  expect(timestampSchema.safeParse(`2027-01-13T12:00:00${offset}`).success).toBe(isValid);
});

it.each([
  ['body', coordinatesSchema],
  ['query', originQuerySchema],
])('reads a %s coordinate that would underflow in PostgreSQL as 0', (_part, schema) => {
  expect(schema.parse({ lat: 5e-324, lng: -1e-7 })).toEqual({ lat: 0, lng: -1e-7 });
});
