import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { partnerGuard } from '../staff/staff.guards.ts';
import { getAssignedPlace } from '../staff/staff.service.ts';
import { selectWeeklyTotals } from './weeklyTotal.queries.ts';
import { weeklyTotalListSchema } from './weeklyTotal.schemas.ts';

export const weeklyTotalRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/api/places/:id/weekly-totals',
    operationId: 'listWeeklyTotals',
    summary: "Count the plans and check-ins at one of the caller's places, by week",
    guard: partnerGuard,
    params: idParamsSchema,
    response: weeklyTotalListSchema,
    async handler({ context, staffId, params }) {
      const place = await getAssignedPlace(context, staffId, params.id);
      return { weeks: await selectWeeklyTotals(context, place) };
    },
  }),
];
