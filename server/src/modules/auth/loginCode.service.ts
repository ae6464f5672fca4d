import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { literal, Op } from 'sequelize';
import type { Context } from '../../context.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { computeHmac } from '../../lib/crypto.ts';
import { authErrors } from './auth.errors.ts';
import type { SentCode } from './auth.schemas.ts';
import { canonicalizeEmail } from './emailIdentity.ts';
import { LoginCode, type LoginCodePurpose } from './loginCode.model.ts';
import { buildLoginCodeMail } from './loginCodeMail.ts';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const RESEND_DELAY_SECONDS = 30;

export const CODE_REQUEST_IP_LIMIT: RateLimit = { name: 'code_request_ip', maxCount: 60, windowSeconds: 3600 };
export const CODE_ATTEMPT_IP_LIMIT: RateLimit = { name: 'code_attempt_ip', maxCount: 120, windowSeconds: 3600 };
const CODE_REQUEST_EMAIL_LIMIT: RateLimit = { name: 'code_request_email', maxCount: 5, windowSeconds: 600 };
const CODE_ATTEMPT_EMAIL_LIMIT: RateLimit = { name: 'code_attempt_email', maxCount: 15, windowSeconds: 3600 };

function hashCode({ config }: Context, email: string, code: string): string {
  return computeHmac(config.APP_SECRET, 'login-code', `${email}:${code}`);
}

/** Emails a new code, which replaces the previous one for the same `email` and `purpose`. */
export async function sendLoginCode(context: Context, email: string, purpose: LoginCodePurpose): Promise<SentCode> {
  await context.rateLimiter.consume(CODE_REQUEST_EMAIL_LIMIT, canonicalizeEmail(email));

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await LoginCode.upsert({
    email,
    purpose,
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES),
  });

  try {
    await context.mailer.sendMail(buildLoginCodeMail(email, purpose, code, CODE_LIFETIME_MINUTES));
  } catch (error) {
    context.logger.error({ error }, 'SMTP delivery failed');
    throw authErrors.create('mail_unavailable', 'the SMTP server did not accept the message');
  }
  return { expiresInMinutes: CODE_LIFETIME_MINUTES, resendAfterSeconds: RESEND_DELAY_SECONDS };
}

/** Uses up the code, or throws `invalid_code`. Call it outside a transaction: a rollback would undo the attempt. */
export async function consumeLoginCode(
  context: Context,
  email: string,
  purpose: LoginCodePurpose,
  code: string,
): Promise<void> {
  await context.rateLimiter.consume(CODE_ATTEMPT_EMAIL_LIMIT, canonicalizeEmail(email));

  // One conditional UPDATE counts the attempt, so parallel requests cannot exceed MAX_ATTEMPT_COUNT.
  const [updatedCount] = await LoginCode.update(
    { attemptCount: literal('attempt_count + 1') },
    {
      where: {
        email,
        purpose,
        attemptCount: { [Op.lt]: MAX_ATTEMPT_COUNT },
        expiresAt: { [Op.gt]: context.clock.now() },
      },
    },
  );
  const codeHash = hashCode(context, email, code);
  const isValid = updatedCount === 1 && (await LoginCode.destroy({ where: { email, purpose, codeHash } })) === 1;
  if (!isValid) throw authErrors.create('invalid_code', 'code is wrong, expired or out of attempts');
}

export async function deleteLoginCodes(email: string): Promise<void> {
  await LoginCode.destroy({ where: { email } });
}

export async function deleteExpiredLoginCodes({ clock }: Context): Promise<void> {
  await LoginCode.destroy({ where: { expiresAt: { [Op.lte]: clock.now() } } });
}
