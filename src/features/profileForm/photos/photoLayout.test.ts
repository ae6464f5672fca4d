import { findSlotIndex, listSlotFrames } from './photoLayout';

it.each([
  [{ x: 200, y: 250 }, 0],
  [{ x: 300, y: 50 }, 1],
  [{ x: 300, y: 200 }, 2],
  [{ x: 50, y: 350 }, 3],
  [{ x: 300, y: 350 }, 5],
  [{ x: 50, y: -20 }, -1],
])('maps the point %j to slot index %i', (point, expectedIndex) => {
  expect(findSlotIndex(listSlotFrames(6, 350), point)).toBe(expectedIndex);
});
