import { describe, expect, it } from 'vitest';
import { createTestPhoto } from '../../../test/factories/media.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const server = setUpTestServer();
const PREFERENCES = { friendGenders: ['woman'], datingGenders: ['man'], minAge: 25, maxAge: 35 };

const updateProfile = (member: TestMember, body: object) => server.request(member).patch('/me').send(body);

describe('PATCH /me', () => {
  it('changes only the given fields', async () => {
    const member = await createTestProfile(server, { bio: 'New in town' });

    const { body } = await updateProfile(member, { preferences: PREFERENCES });

    expect(body.profile).toMatchObject({ bio: 'New in town', preferences: PREFERENCES });
  });

  it('stores photos in the given order', async () => {
    const member = await createTestProfile(server);
    const photos = [await createTestPhoto(server, member), ...member.photos];

    const { body } = await updateProfile(member, { photos });

    expect(body.profile.photos).toMatchObject(photos.map((key) => ({ key })));
  });

  it('returns 400 for a birth date', async () => {
    const member = await createTestProfile(server);

    expect((await updateProfile(member, { birthDate: '1990-01-01' })).status).toBe(400);
  });

  it('returns 400 when minAge exceeds maxAge', async () => {
    const member = await createTestProfile(server);

    expect((await updateProfile(member, { preferences: { ...PREFERENCES, minAge: 36 } })).status).toBe(400);
  });

  it.each([{ intent: 'dating' }, { preferences: PREFERENCES }])(
    'returns adults_only for %j at age 17',
    async (body) => {
      const member = await createTestProfile(server, { age: 17 });

      expect((await updateProfile(member, body)).body.code).toBe('adults_only');
    },
  );
});
