import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { buildTestImage } from '../../../test/factories/media.ts';
import { createTestAccount, createTestProfile } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const server = setUpTestServer();

async function uploadFile(content) {
  const account = await createTestAccount(server);
  return server.request(account).post('/media').attach('file', content, 'photo.jpg');
}

async function uploadImage(image = buildTestImage()) {
  return (await uploadFile(await image.toBuffer())).body;
}

async function downloadMetadata(url) {
  return sharp((await server.request().get(url)).body).metadata();
}

describe('POST /media', () => {
  it('removes EXIF data', async () => {
    const photo = await uploadImage(buildTestImage().withExif({ IFD3: { GPSLatitude: '60/1 10/1 0/1' } }));

    expect((await downloadMetadata(photo.url)).exif).toBeUndefined();
  });

  it('applies the EXIF orientation', async () => {
    const photo = await uploadImage(buildTestImage(40, 20).withMetadata({ orientation: 6 }));

    expect(await downloadMetadata(photo.url)).toMatchObject({ width: 20, height: 40 });
  });

  it('creates a square thumbnail', async () => {
    const photo = await uploadImage(buildTestImage(1000, 600).png());

    expect(await downloadMetadata(photo.thumbnailUrl)).toMatchObject({ format: 'jpeg', width: 320, height: 320 });
  });

  it('returns 413 for a file over 10 MB', async () => {
    const response = await uploadFile(Buffer.alloc(10 * 1024 * 1024 + 1));

    expect(response).toMatchObject({ status: 413, body: { code: 'image_too_large' } });
  });

  it('returns image_too_large for an image over 50 megapixels', async () => {
    expect((await uploadImage(buildTestImage(10_000, 5001))).code).toBe('image_too_large');
  });

  it.each([
    ['an empty file', ''],
    ['text', 'hello'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('returns 415 for %s', async (_description, content) => {
    expect((await uploadFile(Buffer.from(content))).status).toBe(415);
  });

  it('returns 415 for a truncated JPEG', async () => {
    const content = await buildTestImage(800, 800).toBuffer();

    expect((await uploadFile(content.subarray(0, content.length / 2))).status).toBe(415);
  });

  it('returns 400 for a body that is not multipart', async () => {
    const account = await createTestAccount(server);

    expect((await server.request(account).post('/media').send({})).status).toBe(400);
  });
});

describe('GET /media/:key/:variant', () => {
  it('returns 403 after the URL expires', async () => {
    const photo = await uploadImage();
    server.clock.advanceBy({ days: 2 });

    expect((await server.request().get(photo.url)).status).toBe(403);
  });

  it('returns 403 for the signature of another key', async () => {
    const [photo, otherPhoto] = [await uploadImage(), await uploadImage()];

    expect((await server.request().get(photo.url.replace(photo.key, otherPhoto.key))).status).toBe(403);
  });

  it('allows private caching', async () => {
    const photo = await uploadImage();

    expect((await server.request().get(photo.url)).headers['cache-control']).toBe('private, max-age=86400, immutable');
  });
});

describe('delete_unattached_media', () => {
  it('deletes the files of an upload unused for 7 days', async () => {
    const photo = await uploadImage();
    server.clock.advanceBy({ days: 7 });

    await server.runScheduledJob('delete_unattached_media');

    expect(await server.context.storage.readFile(`${photo.key}.full.jpg`)).toBeUndefined();
  });

  it('keeps a profile photo', async () => {
    const member = await createTestProfile(server);
    server.clock.advanceBy({ days: 7 });

    await server.runScheduledJob('delete_unattached_media');

    const { profile } = (await server.request(member).get('/me')).body;
    expect((await server.request().get(profile.photos[0].url)).status).toBe(200);
  });
});
