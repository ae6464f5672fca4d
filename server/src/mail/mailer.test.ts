import nodemailer from 'nodemailer';
import { afterEach, expect, it, vi } from 'vitest';
import { createSmtpMailer } from './mailer.ts';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

it('fails a delivery after 10 seconds even if no SMTP step times out', async () => {
  vi.useFakeTimers();
  const createTransport = vi.fn().mockReturnValue({ sendMail: () => new Promise(() => undefined) });
  vi.spyOn(nodemailer, 'createTransport').mockImplementation(createTransport);
  const onFailure = vi.fn();

  createSmtpMailer({ SMTP_URL: '', MAIL_FROM: '' })
    .sendMail({ to: '', subject: '', text: '', html: '' })
    .catch(onFailure);
  await vi.advanceTimersByTimeAsync(10_000);

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ name: 'TimeoutError' }));
});
