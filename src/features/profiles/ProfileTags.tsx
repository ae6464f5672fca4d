import type { PropsWithChildren } from 'react';
import type { Intent, ProfileSummary } from '@/api/generated';
import { Row } from '@/components/layout';
import { Tag } from '@/components/Tag';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { BILL_PREFERENCE_LABELS, INTENT_STYLES } from './profileLabels';

/** A friends-only member sees no dating labels, so every intent reads as "Friends" for them. */
export function IntentTag({ intent }: { intent: Intent }) {
  const isFriendsOnly = useOwnProfile().intent === 'friends';
  return <Tag {...INTENT_STYLES[isFriendsOnly ? 'friends' : intent]} />;
}

/** `children` are further tags. */
export function ProfileTags({
  profile,
  children,
}: PropsWithChildren<{ profile: Pick<ProfileSummary, 'intent' | 'billPref'> }>) {
  return (
    <Row gap="xxs" isWrapping>
      <IntentTag intent={profile.intent} />
      <Tag icon="receipt-outline" label={BILL_PREFERENCE_LABELS[profile.billPref]} />
      {children}
    </Row>
  );
}
