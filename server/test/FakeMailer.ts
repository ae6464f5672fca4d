import type { Mail, Mailer } from '../src/mail/mailer.ts';

export class FakeMailer implements Mailer {
  sentMails: Mail[] = [];

  sendMail(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
    return Promise.resolve();
  }

  getLatestCode(email: string): string | undefined {
    return this.sentMails.findLast(({ to }) => to === email)?.subject.match(/\d{6}/)?.[0];
  }
}
