import { describe, expect, it } from 'vitest';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const server = setUpTestServer({ MINIMUM_AGE: '18', SUPPORT_EMAIL: 'help@example.com' });

function submitForm(path: string, fields: Record<string, string | undefined>) {
  return server.request().post(path).type('form').send(fields);
}

async function requestDeletionCode(email: string) {
  await submitForm('/delete-account', { email }).expect(200);
  return server.mailer.getLatestCode(email);
}

describe('policy pages', () => {
  it.each(['/terms', '/privacy', '/child-safety'])('serves %s with the support address', async (path) => {
    const { text } = await server.request().get(path).expect(200).expect('Content-Type', /html/);

    expect(text).toContain('mailto:help@example.com');
  });

  it('states the configured minimum age', async () => {
    expect((await server.request().get('/terms')).text).toMatch(/must be\s+18\s+or older/);
  });

  it('omits the rules for minors when the server admits none', async () => {
    expect((await server.request().get('/child-safety')).text).not.toMatch(/friendship\s+only/);
  });

  it('discloses the HMAC that outlasts deletion', async () => {
    expect((await server.request().get('/privacy')).text).toContain('HMAC');
  });

  it('allows no inline script', async () => {
    const { headers } = await server.request().get('/terms');

    expect(headers['content-security-policy']).toContain("script-src 'self';");
  });

  it('lets a phone load the style sheet over plain HTTP', async () => {
    const { headers } = await server.request().get('/terms');

    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  it.each(['site.css', 'logo.svg', 'manrope/index.css'])('serves /static/%s', async (fileName) => {
    await server.request().get(`/static/${fileName}`).expect(200);
  });
});

describe('/delete-account', () => {
  it('deletes the account after the emailed code', async () => {
    const member = await createTestProfile(server);
    const code = await requestDeletionCode(member.email);

    const { text } = await submitForm('/delete-account/confirm', { email: member.email, code });

    expect(text).toContain('Your account is deleted');
    await server.request(member).get('/me').expect(401);
  });

  it('keeps the account when given a sign-in code', async () => {
    const member = await createTestProfile(server);
    await server.request().post('/auth/code').send({ email: member.email });
    const code = server.mailer.getLatestCode(member.email);

    const { text } = await submitForm('/delete-account/confirm', { email: member.email, code }).expect(400);

    expect(text).toContain('Wrong or expired code.');
    await server.request(member).get('/me').expect(200);
  });

  it('answers a member and a non-member alike before the code', async () => {
    const email = 'aino@example.com';
    const nonMemberResponse = await submitForm('/delete-account', { email });
    await createTestProfile(server, { email });

    const memberResponse = await submitForm('/delete-account', { email });

    expect(memberResponse.text).toBe(nonMemberResponse.text);
  });

  it('confirms that the code form has sent a new code', async () => {
    const { text } = await submitForm('/delete-account', { email: 'aino@example.com', code: '' });

    expect(text).toMatch(/We sent a\s+new\s+six-digit code/);
  });

  it("tells the mailbox's owner that it has no account", async () => {
    const email = 'nobody@example.com';
    const code = await requestDeletionCode(email);

    expect((await submitForm('/delete-account/confirm', { email, code })).text).toContain('No account found');
  });

  it('keeps an invalid address in the form, beside its error', async () => {
    const { text } = await submitForm('/delete-account', { email: 'aino.example.com' }).expect(400);

    expect(text).toMatch(/value='aino\.example\.com'[^]*Enter a valid email address/);
  });

  it('shows the form again for a request without a body', async () => {
    await server.request().post('/delete-account').expect(400).expect('Content-Type', /html/);
  });

  it.each(['/delete-account', '/delete-account/confirm'])('escapes markup that is sent to %s', async (path) => {
    const { text } = await submitForm(path, { email: "'><b>bold</b>" });

    expect(text).toContain("value='&#x27;&gt;&lt;b&gt;bold&lt;/b&gt;'");
    expect(text).not.toContain('<b>');
  });
});
