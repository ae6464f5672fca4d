import type { CreationAttributes } from 'sequelize';
import type { Context } from '../../context.ts';
import { buildBoundedPage } from '../../http/boundedPage.ts';
import type { Page, TimeCursor } from '../../http/pagination.ts';
import { getCreationSortKey } from '../../http/pagination.ts';
import { selectAuditEntries } from './audit.queries.ts';
import type { AuditAction, AuditLogEntry } from './audit.schemas.ts';
import { AuditEntry } from './auditEntry.model.ts';

type AuditSubject = Omit<CreationAttributes<AuditEntry>, 'id' | 'actorId' | 'action' | 'createdAt'>;

/** Call it inside the action's transaction, so that neither commits without the other. */
export async function recordAction(
  { clock }: Pick<Context, 'clock'>,
  actorId: string | null,
  action: AuditAction,
  subject: AuditSubject,
): Promise<void> {
  await AuditEntry.create({ ...subject, actorId, action, createdAt: clock.now() });
}

/** Newest first. */
export async function listAuditEntries(context: Context, cursor: TimeCursor): Promise<Page<AuditLogEntry>> {
  const rows = await selectAuditEntries(context, cursor);
  const entries = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return buildBoundedPage(entries, getCreationSortKey);
}
