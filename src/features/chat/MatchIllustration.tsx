import type { ReactNode } from 'react';
import type { ThreadDetail } from '@/api/generated';
import { AvatarPair } from '@/components/AvatarPair';
import { Halo } from '@/components/Halo';
import { useOwnProfile } from '@/features/account/ownAccountQueries';

export const MATCH_BADGE_SIZE = 38;

export function MatchIllustration({ partner, badge }: Pick<ThreadDetail, 'partner'> & { badge: ReactNode }) {
  const { photo } = useOwnProfile();
  return (
    <Halo>
      <AvatarPair ownPhoto={photo} otherPhoto={partner?.photo ?? null} size={72} badge={badge} />
    </Halo>
  );
}
