import { defineRoute, publicGuard } from '../../http/route.ts';
import { COIN_COSTS, COIN_REWARDS, INTEREST_LABELS, LIMITS } from './rules.constants.ts';
import { rulesSchema } from './rules.schemas.ts';

export const ruleRoutes = [
  defineRoute({
    method: 'get',
    path: '/rules',
    operationId: 'getRules',
    summary: 'Get the limits, coin amounts and interest catalog',
    guard: publicGuard,
    response: rulesSchema,
    handler: ({ context }) => ({
      minimumAge: context.config.MINIMUM_AGE,
      supportEmail: context.config.SUPPORT_EMAIL,
      limits: LIMITS,
      costs: COIN_COSTS,
      rewards: COIN_REWARDS,
      interests: Object.entries(INTEREST_LABELS).map(([code, label]) => ({ code, label })),
    }),
  }),
];
