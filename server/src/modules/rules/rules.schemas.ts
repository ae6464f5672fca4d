import { z } from 'zod';
import { COIN_COSTS, COIN_REWARDS, LIMITS } from './rules.constants.ts';

function createIntegerRecordSchema(values: Record<string, number>) {
  return z.object(Object.fromEntries(Object.keys(values).map((key) => [key, z.int()])));
}

export const rulesSchema = z
  .object({
    minimumAge: z.int(),
    supportEmail: z.string(),
    limits: createIntegerRecordSchema(LIMITS),
    costs: createIntegerRecordSchema(COIN_COSTS),
    rewards: createIntegerRecordSchema(COIN_REWARDS),
    interests: z.array(z.object({ code: z.string(), label: z.string() })),
  })
  .meta({ id: 'Rules' });
