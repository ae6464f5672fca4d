import type { Context } from '../../context.ts';
import { buildBoundedPage } from '../../http/boundedPage.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { Page } from '../../http/pagination.ts';
import { createNameMatcher } from '../geocode/nameMatcher.ts';
import { selectActiveEvents, selectManagedEvent } from './managedEvent.queries.ts';
import type { ManagedEvent, ManagedEventQuery } from './managedEvent.schemas.ts';
import { serializeManagedEvent } from './managedEvent.serializer.ts';

/** The events that are neither cancelled nor over, soonest first. `query.q` matches the start of words in the title. */
export async function searchManagedEvents(context: Context, query: ManagedEventQuery): Promise<Page<ManagedEvent>> {
  const matcher = query.q ? await createNameMatcher(context.database, query.q) : undefined;
  if (query.q && !matcher) return { items: [], nextCursor: null };

  const rows = await selectActiveEvents(context, query, matcher);
  const events = rows.map((row) => serializeManagedEvent(context, row));
  return buildBoundedPage(events, ({ startsAt, id }) => ({ time: startsAt, id }));
}

export async function getManagedEvent(context: Context, eventId: string): Promise<ManagedEvent> {
  const row = await selectManagedEvent(context, eventId);
  if (!row) throw createNotFoundError('event');
  return serializeManagedEvent(context, row);
}
