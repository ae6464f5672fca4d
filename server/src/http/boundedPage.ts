import { buildPage, PAGE_SIZE, type Page } from './pagination.ts';

const MAX_PAGE_BYTES = 38_000;

/** The number of leading `items`, at most `maxCount`, whose JSON fits in one response. */
export function getBoundedPageSize(items: unknown[], maxCount: number): number {
  let byteCount = 0;
  for (const [index, item] of items.slice(0, maxCount).entries()) {
    byteCount += Buffer.byteLength(JSON.stringify(item));
    if (byteCount > MAX_PAGE_BYTES) return Math.max(index, 1);
  }
  return maxCount;
}

/** `buildPage` for serialized items that can hold long texts: the page ends early instead of growing too large. */
export function buildBoundedPage<Item>(items: Item[], getSortKey: (item: Item) => unknown): Page<Item> {
  return buildPage(items, getSortKey, getBoundedPageSize(items, PAGE_SIZE));
}
