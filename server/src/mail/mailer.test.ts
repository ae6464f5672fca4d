import nodemailer from 'nodemailer';
import { afterEach, expect, it, vi } from 'vitest';
import { createSmtpMailer } from './mailer.ts';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

it('fails a delivery after 10 seconds even if no SMTP step times out', async () => {
  vi.useFakeTimers();
  vi.spyOn(nodemailer, 'createTransport').mockReturnValue({ sendMail: () => new Promise(() => undefined) });
  const onFailure = vi.fn();

  createSmtpMailer({}).sendMail({}).catch(onFailure);
  await vi.advanceTimersByTimeAsync(10_000);

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ name: 'TimeoutError' }));
});
