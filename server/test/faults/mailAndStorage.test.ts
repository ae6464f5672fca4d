import { rename, rm, writeFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { createTestMatch } from '../factories/matches.ts';
import { buildTestImage } from '../factories/media.ts';
import { createTestAccount } from '../factories/profiles.ts';
import { setUpCluster } from './setUpCluster.ts';

const APP_REQUEST_TIMEOUT_MS = 15_000;

const { server, first, second } = setUpCluster();

describe('SMTP', () => {
  const requestCode = () =>
    first.process.request().post('/auth/code').timeout(APP_REQUEST_TIMEOUT_MS).send({ email: 'aino@example.com' });

  it.each([
    ['is down', 'cutConnections'],
    ['hangs', 'stallConnections'],
  ] as const)('gives 503 mail_unavailable while it %s, and a retry succeeds', async (_description, faultName) => {
    first.smtpProxy[faultName]();
    expect(await requestCode()).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });

    first.smtpProxy.restoreConnections();
    expect(await requestCode()).toMatchObject({ status: 200 });
  });
});

describe('an unusable media directory', () => {
  const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'storage_unavailable' } };

  /** Puts a file in the directory's place, because permissions do not restrict root. */
  async function runWithoutStorage<Result>(callback: () => Promise<Result>) {
    const directory = server.context.config.MEDIA_DIRECTORY;
    await rename(directory, `${directory}.original`);
    await writeFile(directory, '');
    try {
      return await callback();
    } finally {
      await rm(directory);
      await rename(`${directory}.original`, directory);
    }
  }

  async function uploadImage() {
    const request = first.process.request(await createTestAccount(server));
    return request.post('/media').attach('file', await buildTestImage().toBuffer(), 'photo.jpg');
  }

  it('fails an upload with 503, and the other instance serves the retried one', async () => {
    expect(await runWithoutStorage(uploadImage)).toMatchObject(UNAVAILABLE_RESPONSE);

    const { body: photo } = await uploadImage();

    await second.process.request().get(photo.url).expect(200).expect('Content-Type', 'image/jpeg');
  });

  it('fails a download with 503', async () => {
    const { body: photo } = await uploadImage();

    expect(await runWithoutStorage(() => second.process.request().get(photo.url))).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  it('still accepts a report, although its photos cannot be copied', async () => {
    const { members } = await createTestMatch(server);
    const report = { targetType: 'profile', targetId: members[1].id, reason: 'spam', details: '' };

    const response = await runWithoutStorage(() => first.process.request(members[0]).post('/reports').send(report));

    expect(response.ok).toBe(true);
  });
});
