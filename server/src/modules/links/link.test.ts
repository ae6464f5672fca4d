import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestEvent } from '../../../test/factories/events.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const server = setUpTestServer();

async function getPage(path: string): Promise<string> {
  return (await server.request().get(`/link/${path}`).expect(200)).text;
}

describe('landing pages', () => {
  it("opens the app from the server's own address", async () => {
    expect((await server.request().get('/').expect(200)).text).toContain("href='samespot://'");
  });

  it('opens an invite in the app with its normalized code', async () => {
    expect(await getPage('invite/k7qm4xrd')).toContain("href='samespot://invite/K7QM4XRD'");
  });

  it("is the same for a member's code and an unused one", async () => {
    const { inviteCode } = await createTestProfile(server);

    const page = await getPage(`invite/${inviteCode}`);

    expect(page.replaceAll(inviteCode, 'K7QM4XRD')).toBe(await getPage('invite/K7QM4XRD'));
  });

  it('opens a place in the app', async () => {
    const { id } = await createTestPlace(server);

    expect(await getPage(`place/${id}`)).toContain(`href='samespot://place/${id}'`);
  });

  it("shows markup in a place's name as text", async () => {
    const { id } = await createTestPlace(server, { name: '<b>Aalto</b>' });

    const page = await getPage(`place/${id}`);

    expect(page).toContain('&lt;b&gt;Aalto&lt;/b&gt;');
    expect(page).not.toContain('<b>');
  });

  it('opens an event in the app', async () => {
    const id = randomUUID();

    expect(await getPage(`event/${id}`)).toContain(`href='samespot://event/${id}'`);
  });

  it("shows neither an event's host, title nor place", async () => {
    const { id, host, title, place } = await createTestEvent(server);

    expect(await getPage(`event/${id}`)).not.toMatch(new RegExp([host.firstName, title, place.name].join('|')));
  });

  it('returns 404 for a hidden place', async () => {
    const { id } = await createTestPlace(server, { status: 'hidden' });

    await server.request().get(`/link/place/${id}`).expect(404);
  });

  it.each(['invite/%3Cb%3E', 'place/1', 'event/1', 'person/1', 'place', ''])(
    'returns a 404 page for %s',
    async (path) => {
      await server.request().get(`/link/${path}`).expect(404).expect('Content-Type', /html/);
    },
  );
});
