import { PAGE_SIZE, type TimeCursor } from '../http/pagination.ts';

/**
 * The end of a statement that selects one page and one more row: the last condition, the order and the limit.
 * The statement must bind `getTimeKeysetBindings`.
 */
export function buildTimeKeysetClauses(time: string, id: string, direction: 'ASC' | 'DESC'): string {
  const operator = direction === 'ASC' ? '>' : '<';
  return `($cursorTime::timestamptz IS NULL OR (${time}, ${id}) ${operator} ($cursorTime, $cursorId::uuid))
    ORDER BY ${time} ${direction}, ${id} ${direction}
    LIMIT ${PAGE_SIZE + 1}`;
}

export function getTimeKeysetBindings(cursor: TimeCursor) {
  return { cursorTime: cursor ? new Date(cursor.time) : null, cursorId: cursor?.id ?? null };
}
