import { deleteAccount } from '../../src/modules/account/deletion.service.ts';
import { claimActivity } from '../../src/modules/activities/activity.service.ts';
import { Session } from '../../src/modules/auth/session.model.ts';
import { createCheckin } from '../../src/modules/meetups/checkin.service.ts';
import {
  registerPushToken,
  updateNotificationSettings,
} from '../../src/modules/notifications/notificationSettings.service.ts';
import type { FakeMailer } from '../FakeMailer.ts';
import { createFixture, type Fixture } from '../api/fixture.ts';
import { createTestCity } from '../factories/cities.ts';
import { createTestLike } from '../factories/matches.ts';
import { createTestProfile } from '../factories/profiles.ts';
import type { TemporaryServer } from '../temporaryServer.ts';
import type { Read } from './releaseRecord.ts';

const VIEWPORT = 'bbox=24.93,60.16,24.95,60.18';

/** The authorization fixture, with rows for the tables that it leaves empty. */
export async function createReleaseFixture(server: TemporaryServer, mailer: FakeMailer) {
  const { context } = server;
  const fixture = await createFixture(server, mailer);
  const { owner } = fixture.members;
  const session = await Session.findOne({ where: { accountId: owner.accountId }, rejectOnEmpty: true });
  const deletedMember = await createTestProfile(server);

  await createTestCity(server, { name: 'Turku', lat: 60.45, lng: 22.27, alternateNames: ['Åbo'] });
  await createTestLike(server, await createTestProfile(server), owner);
  await createCheckin(context, owner.id, fixture.ids.meetupId, fixture.position);
  await claimActivity(context, owner.id, 'create_weekly_plan');
  await updateNotificationSettings(context, owner.id, { likes: false });
  await registerPushToken(session.id, 'push-token');
  await deleteAccount(context, { id: deletedMember.accountId, email: deletedMember.email });
  return { ...fixture, deletedProfileId: deletedMember.id };
}

export function listReads({ tokens, ids, members, staffTargetIds }: Fixture): Read[] {
  const placePath = `/places/${ids.placeId}`;
  const ownerPaths = [
    ...['/me', '/me/badges', '/me/notification-settings', '/notifications', '/blocks'],
    ...['/wallet', '/wallet/ledger', '/activities', '/offers', '/geocode?q=aalto', '/geocode?q=abo'],
    ...[`/places?${VIEWPORT}`, `/partners?${VIEWPORT}`, '/plans', placePath, `${placePath}/going`],
    ...['/interested', '/matches', '/matches/ended', `/profiles/${members.match.id}`],
    ...['/threads', `/threads/${ids.matchId}`, `/threads/${ids.matchId}/messages`, `/meetups/${ids.meetupId}`],
    ...['/events', `/events/${ids.eventId}`, `/event-markers?${VIEWPORT}`],
  ];
  const moderatorPaths = [
    ...['/staff', '/audit-log', '/members?filter=suspended', '/suggestions?status=pending'],
    ...[`/reports/${staffTargetIds.messageReportId}`, `/reports/${staffTargetIds.eventReportId}`],
  ];
  return [
    ...ownerPaths.map((path) => ({ token: tokens.owner, path })),
    ...moderatorPaths.map((path) => ({ token: tokens.moderator, path: `/admin/api${path}` })),
    { token: tokens.partner, path: `/admin/api${placePath}/weekly-totals` },
  ];
}
