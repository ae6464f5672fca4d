import { isEmail } from '@mantine/form';

/** Takes its limits from a generated JSON schema, and counts code points as the server does. */
export function createTextValidator({ minLength, maxLength }: { minLength: number; maxLength: number }) {
  return (text: string): string | null => {
    const { length } = Array.from(text.trim().normalize());
    if (length < minLength) return 'Please fill this in.';
    return length > maxLength ? `Use at most ${maxLength} characters. This has ${length}.` : null;
  };
}

export const validateEmail = isEmail('Enter a valid email address.');
