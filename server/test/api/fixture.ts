import { sendLoginCode } from '../../src/modules/auth/loginCode.service.ts';
import type { FakeMailer } from '../FakeMailer.ts';
import { createTestCity } from '../factories/cities.ts';
import type { TemporaryServer } from '../temporaryServer.ts';
import type { CallerName } from './access.ts';
import { createMemberFixture } from './memberFixture.ts';
import { createStaffFixture } from './staffFixture.ts';

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** Data in which every operation has a caller for whom it succeeds. */
export async function createFixture(server: TemporaryServer, mailer: FakeMailer) {
  await createTestCity(server);
  const memberFixture = await createMemberFixture(server);
  const staffFixture = await createStaffFixture(server, memberFixture);
  const { members, newcomer } = memberFixture;
  const { moderator, partner, otherPartner } = staffFixture.staff;
  await sendLoginCode(server.context, newcomer.email, 'member_sign_in');
  await sendLoginCode(server.context, partner.email, 'staff_sign_in');
  const getLogin = ({ email }: { email: string }) => ({ email, code: mailer.getLatestCode(email) });

  const tokens: Record<CallerName, string> = {
    owner: members.owner.token,
    match: members.match.token,
    unrelated: members.unrelated.token,
    blocked: members.blocked.token,
    suspended: members.suspended.token,
    newcomer: newcomer.token,
    moderator: moderator.sessionToken,
    partner: partner.sessionToken,
    otherPartner: otherPartner.sessionToken,
    anonymous: '',
  };
  return { ...memberFixture, ...staffFixture, tokens, memberLogin: getLogin(newcomer), staffLogin: getLogin(partner) };
}
