import { timingSafeEqual } from 'node:crypto';
import { getUnixTime } from 'date-fns';
import { secondsInDay } from 'date-fns/constants';
import type { Context } from '../../context.ts';
import { computeHmac } from '../../lib/crypto.ts';
import type { SignatureQuery } from './media.schemas.ts';

/** 22 base64url characters are 132 bits. */
const SIGNATURE_LENGTH = 22;

function computeSignature({ config }: Context, key: string, expires: number): string {
  return computeHmac(config.APP_SECRET, 'media', `${key}:${expires}`).slice(0, SIGNATURE_LENGTH);
}

/** Expires at the end of the next UTC day, so that a URL stays the same for a day and HTTP caches can reuse it. */
export function buildSignedQuery(context: Context, key: string): string {
  const dayIndex = Math.floor(getUnixTime(context.clock.now()) / secondsInDay);
  const expires = (dayIndex + 2) * secondsInDay;
  return `expires=${expires}&signature=${computeSignature(context, key, expires)}`;
}

export function isSignatureValid(context: Context, key: string, { expires, signature }: SignatureQuery): boolean {
  const expectedSignature = computeSignature(context, key, expires);
  return (
    expires > getUnixTime(context.clock.now()) &&
    timingSafeEqual(Buffer.from(signature), Buffer.from(expectedSignature))
  );
}
