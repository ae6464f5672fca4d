import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email({ pattern: z.regexes.html5Email }));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = codeRequestSchema.extend({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'must be 6 digits'),
});

export const sentCodeSchema = z
  .object({ expiresInMinutes: z.int(), resendAfterSeconds: z.int() })
  .meta({ id: 'SentCode' });
export type SentCode = z.output<typeof sentCodeSchema>;

export const sessionTokenSchema = z.object({ token: z.string() });
