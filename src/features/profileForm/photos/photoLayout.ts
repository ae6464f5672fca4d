import { spacing } from '@/design/tokens';

export interface SlotFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

const COLUMN_COUNT = 3;
const CELL_ASPECT_RATIO = 0.82;
const GAP = spacing.sm;

/** The main photo covers two by two cells. The next two are beside it, and the others fill the rows below. */
function getCell(index: number) {
  if (index === 0) return { column: 0, row: 0, span: 2 };
  if (index < COLUMN_COUNT) return { column: 2, row: index - 1, span: 1 };
  return { column: index % COLUMN_COUNT, row: Math.floor(index / COLUMN_COUNT) + 1, span: 1 };
}

export function listSlotFrames(slotCount: number, gridWidth: number): SlotFrame[] {
  const columnStride = (gridWidth + GAP) / COLUMN_COUNT;
  const rowStride = (columnStride - GAP) / CELL_ASPECT_RATIO + GAP;
  return Array.from({ length: slotCount }, (_, index) => {
    const { column, row, span } = getCell(index);
    return {
      left: column * columnStride,
      top: row * rowStride,
      width: span * columnStride - GAP,
      height: span * rowStride - GAP,
    };
  });
}

/** The index of the frame that, with the gap after it, contains the point. -1 outside the grid. */
export function findSlotIndex(frames: SlotFrame[], { x, y }: Point): number {
  return frames.findIndex(
    ({ left, top, width, height }) => x >= left && x <= left + width + GAP && y >= top && y <= top + height + GAP,
  );
}
