import { z } from 'zod';
import { idSchema, timestampSchema } from '../lib/schemas.ts';

export const PAGE_SIZE = 20;
const MAX_CURSOR_LENGTH = 512;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** The optional `cursor` query parameter: the sort key of the previous page's last row, opaque to clients. */
export function createCursorSchema<SortKey>(sortKeySchema: z.ZodType<SortKey>) {
  return z.string().max(MAX_CURSOR_LENGTH).transform(decodeCursor).pipe(sortKeySchema).optional();
}

/** For lists sorted by a timestamp, then an id. */
export const timeCursorSchema = createCursorSchema(z.object({ time: timestampSchema, id: idSchema }));
export const timeCursorQuerySchema = z.object({ cursor: timeCursorSchema });
export type TimeCursor = z.output<typeof timeCursorSchema>;

/** The sort key of a list that is ordered by creation time. */
export function getCreationSortKey({ createdAt, id }: { createdAt: string | Date; id: string }) {
  return { time: createdAt, id };
}

/** Builds a page from `rows`, which were selected with a limit of `pageSize + 1`. */
export function buildPage<Row>(rows: Row[], getSortKey: (row: Row) => unknown, pageSize = PAGE_SIZE): Page<Row> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize),
    nextCursor: lastRow ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url') : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map((row) => mapRow(row)), nextCursor: page.nextCursor };
}
