import type { Rules } from '@/api/generated';
import { COIN_COSTS, COIN_REWARDS, INTEREST_LABELS, LIMITS } from '../../server/src/modules/rules/rules.constants';

/** The server's own limits, costs and interests. */
export function buildRules(overrides: Partial<Rules> = {}): Rules {
  return {
    minimumAge: 17,
    supportEmail: 'support@example.com',
    limits: LIMITS,
    costs: COIN_COSTS,
    rewards: COIN_REWARDS,
    interests: Object.entries(INTEREST_LABELS).map(([code, label]) => ({ code, label })),
    ...overrides,
  };
}
