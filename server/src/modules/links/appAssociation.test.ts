import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const IOS_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const IOS_APP_ID = 'ABCDE12345.app.samespot';
const FINGERPRINT = Array(32).fill('AB').join(':');

describe('with the app identifiers set', () => {
  const server = setUpTestServer({ IOS_APP_ID, ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase() });

  it('gives the iOS app only the link paths', async () => {
    const { body } = await server.request().get(IOS_PATH).expect('Content-Type', /json/);

    expect(body.applinks.details).toEqual([{ appIDs: [IOS_APP_ID], components: [{ '/': '/link/*' }] }]);
  });

  it('names the Android package and its certificate', async () => {
    const { body } = await server.request().get(ANDROID_PATH);

    expect(body).toMatchObject([{ target: { package_name: 'app.samespot', sha256_cert_fingerprints: [FINGERPRINT] } }]);
  });
});

describe('by default', () => {
  const server = setUpTestServer();

  it.each([IOS_PATH, ANDROID_PATH])('returns 404 for %s', async (path) => {
    await server.request().get(path).expect(404);
  });
});
