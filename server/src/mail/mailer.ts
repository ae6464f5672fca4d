import nodemailer from 'nodemailer';
import pTimeout from 'p-timeout';
import type { Config } from '../config.ts';

const SMTP_STEP_TIMEOUT_MS = 4000;
/** Bounds a server that answers each step slowly. The app gives up on a request after 15 seconds. */
const SMTP_DELIVERY_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    dnsTimeout: SMTP_STEP_TIMEOUT_MS,
    connectionTimeout: SMTP_STEP_TIMEOUT_MS,
    greetingTimeout: SMTP_STEP_TIMEOUT_MS,
    socketTimeout: SMTP_STEP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      const delivery = transport.sendMail({ ...mail, from: config.MAIL_FROM });
      await pTimeout(delivery, { milliseconds: SMTP_DELIVERY_TIMEOUT_MS });
    },
  };
}
