import type { Config } from '../../config.ts';
import { computeHmac } from '../../lib/crypto.ts';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Maps every alias of a mailbox to one string: no `+tag`, and no dots at Gmail, which ignores them. */
export function canonicalizeEmail(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const mailbox = localPart.replace(/\+.*/, '');
  return GMAIL_DOMAINS.includes(domain) ? `${mailbox.replaceAll('.', '')}@gmail.com` : `${mailbox}@${domain}`;
}

/** Identifies a mailbox across aliases and account deletion, without storing its address. */
export function hashEmail(config: Config, email: string): string {
  return computeHmac(config.APP_SECRET, 'email', canonicalizeEmail(email));
}
