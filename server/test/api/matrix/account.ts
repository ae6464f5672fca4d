import { ACCOUNTS, FORMER_PARTICIPANTS, MEMBERS, PUBLIC } from '../access.ts';
import type { Fixture } from '../fixture.ts';
import type { Matrix } from '../operations.ts';

const NEWCOMER = {
  ...MEMBERS,
  newcomer: 'ok',
  owner: 'profile_exists',
  match: 'profile_exists',
  unrelated: 'profile_exists',
  blocked: 'profile_exists',
};

export const buildAccountMatrix = ({ ids, memberLogin, photoQuery, profileCreation }: Fixture): Matrix => ({
  getHealth: { access: PUBLIC },
  getReadiness: { access: PUBLIC },
  getRules: { access: PUBLIC },
  requestCode: { access: PUBLIC, body: { email: 'aino@example.com' } },
  verifyCode: { access: PUBLIC, body: memberLogin },
  deleteSession: { access: ACCOUNTS },
  deleteAllSessions: { access: ACCOUNTS },

  getOwnAccount: { access: ACCOUNTS },
  exportOwnData: { access: ACCOUNTS },
  deleteOwnAccount: { access: ACCOUNTS },
  createProfile: { access: NEWCOMER, body: profileCreation },
  updateProfile: {
    access: MEMBERS,
    body: {
      intent: 'friends',
      home: profileCreation.home,
      preferences: { friendGenders: ['woman'], datingGenders: ['man'], minAge: 20, maxAge: 40 },
    },
  },
  uploadImage: { access: ACCOUNTS },
  getImage: { access: PUBLIC, params: { key: ids.photoKey, variant: 'full' }, query: photoQuery },

  getBadgeCounts: { access: MEMBERS },
  listNotifications: { access: MEMBERS },
  markNotificationsRead: { access: MEMBERS, body: {} },
  getNotificationSettings: { access: MEMBERS },
  updateNotificationSettings: { access: MEMBERS, body: { likes: false } },
  registerPushToken: { access: MEMBERS, body: { token: 'device-token' } },

  getWallet: { access: MEMBERS },
  listLedgerEntries: { access: MEMBERS },
  listActivities: { access: MEMBERS },
  claimActivity: { access: MEMBERS, params: { code: 'create_first_plan' } },

  listBlocks: { access: MEMBERS },
  createBlock: { access: FORMER_PARTICIPANTS, body: { targetType: 'match', targetId: ids.matchId } },
  createReport: {
    access: FORMER_PARTICIPANTS,
    body: { targetType: 'match', targetId: ids.matchId, reason: 'spam', details: '' },
  },
  deleteBlock: { access: MEMBERS, params: { id: ids.blockId } },
});
