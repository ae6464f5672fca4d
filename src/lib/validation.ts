import { string } from 'yup';
import { countCharacters } from './text';

/** A yup string whose maximum length is counted like the server's. */
export function createTextSchema(maxLength: number) {
  return string()
    .defined()
    .trim()
    .test('maxLength', `Use at most ${maxLength} characters`, (text) => countCharacters(text) <= maxLength);
}
