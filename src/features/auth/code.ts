export const CODE_LENGTH = 6;

/** The digits of typed or pasted `text`. Digits added to a complete `currentCode` start a new code. */
export function parseCode(text: string, currentCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isAppended =
    currentCode.length === CODE_LENGTH && digits.length > CODE_LENGTH && digits.startsWith(currentCode);
  return (isAppended ? digits.slice(CODE_LENGTH) : digits).slice(0, CODE_LENGTH);
}
