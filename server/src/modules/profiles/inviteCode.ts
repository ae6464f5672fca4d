import { randomInt } from 'node:crypto';

/** Omits the look-alike characters 0, O, 1, I and L. */
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const INVITE_CODE_LENGTH = 8;

export function generateInviteCode(): string {
  const pickCharacter = () => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

export function normalizeInviteCode(typedCode: string): string {
  return typedCode.replace(/[\s-]/g, '').toUpperCase();
}

export function isWellFormedInviteCode(code: string): boolean {
  return new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`).test(code);
}
