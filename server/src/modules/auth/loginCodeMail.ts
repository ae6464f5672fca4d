import type { Mail } from '../../mail/mailer.ts';
import type { LoginCodePurpose } from './loginCode.model.ts';

const ACTION_BY_PURPOSE: Record<LoginCodePurpose, string> = {
  member_sign_in: 'sign in to Samespot',
  staff_sign_in: 'sign in to the Samespot console',
  account_deletion: 'permanently delete your Samespot account',
};

/** The body holds no text from a user. */
export function buildLoginCodeMail(to: string, purpose: LoginCodePurpose, code: string, lifetimeMinutes: number): Mail {
  const instruction = `Enter this code to ${ACTION_BY_PURPOSE[purpose]}. It works for ${lifetimeMinutes} minutes.`;
  const notice = "Never share this code. If you didn't ask for it, you can ignore this email.";
  return {
    to,
    subject: `${code} is your Samespot code`,
    text: `${instruction}\n\n${code}\n\n${notice}\n`,
    html: `
      <div style="max-width:420px;margin:auto;padding:24px;font:15px/21px sans-serif;color:#16171C">
        <p style="font-size:22px;font-weight:800">Same<span style="color:#DE1D55">spot</span></p>
        <p>${instruction}</p>
        <p style="padding:24px;border-radius:16px;background:#F3F3F6;font-size:34px;font-weight:800;letter-spacing:8px;text-align:center">${code}</p>
        <p style="color:#64656E">${notice}</p>
      </div>`,
  };
}
