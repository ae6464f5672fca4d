import { createTextSchema } from './validation';

it('accepts and trims emoji up to the limit', () => {
  expect(createTextSchema(2).validateSync(' 😀😀 ')).toBe('😀😀');
});

it('names the limit for a longer text', () => {
  expect(() => createTextSchema(2).validateSync('abc')).toThrow('Use at most 2 characters');
});
