export function repeatConcurrently<Result>(count: number, action: (index: number) => PromiseLike<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

/** Maps each HTTP status to the number of responses that have it. */
export function countStatuses(responses: { status: number }[]): Record<number, number> {
  const countByStatus: Record<number, number> = {};
  for (const { status } of responses) countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  return countByStatus;
}

export function getIds(items: { id: string }[]): string[] {
  return items.map(({ id }) => id);
}
