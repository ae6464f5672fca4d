import type { Report } from '../../src/modules/reports/report.model.ts';
import type { ReportCreation } from '../../src/modules/reports/report.schemas.ts';
import { createReport } from '../../src/modules/reports/report.service.ts';
import type { FactoryTarget } from './factoryTarget.ts';
import { createTestProfile } from './profiles.ts';

/** An open report with its snapshot. Without `targetId`, it reports the profile of a new member named Mateo. */
export async function createTestReport(
  server: FactoryTarget,
  { reporter, ...overrides }: Partial<ReportCreation> & { reporter?: { id: string } } = {},
): Promise<Report> {
  const reporterId = (reporter ?? (await createTestProfile(server))).id;
  return createReport(server.context, reporterId, {
    targetType: 'profile',
    targetId: overrides.targetId ?? (await createTestProfile(server, { firstName: 'Mateo', gender: 'man' })).id,
    reason: 'harassment',
    details: '',
    ...overrides,
  });
}
