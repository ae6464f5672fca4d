import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Rules } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { Avatar } from '@/components/Avatar';
import { CategoryPin } from '@/components/CategoryPin';
import { Chip } from '@/components/Chip';
import { CoinIcon } from '@/components/CoinIcon';
import { Column, Row } from '@/components/layout';
import type { IconName } from '@/design/icons';
import { PORTRAITS } from '@/design/portraits';
import { createThemedStyles } from '@/design/theme';
import { FLOATING_SHADOW, getTileRadius } from '@/design/tokens';
import { useOwnProfile } from '@/features/account/ownAccountQueries';

const AVATAR_SIZE = 84;
const FRAME_WIDTH = 4;

function CaptionedPicture({ icon, caption, children }: PropsWithChildren<{ icon: IconName; caption: string }>) {
  return (
    <Column align="center" gap="sm">
      <Row gap="md">{children}</Row>
      <Chip icon={icon} label={caption} isFloating />
    </Column>
  );
}

function OwnAvatar() {
  const styles = useStyles();
  const { photo } = useOwnProfile();
  return (
    <View style={styles.frame}>
      <Avatar photo={photo} size={AVATAR_SIZE} />
    </View>
  );
}

function PlanIllustration() {
  return (
    <CaptionedPicture icon="location" caption="Tomorrow morning">
      <CategoryPin category="cafe" size={44} />
      <OwnAvatar />
      <CategoryPin category="park" size={44} />
    </CaptionedPicture>
  );
}

function MatchIllustration() {
  const styles = useStyles();
  return (
    <CaptionedPicture icon="sparkles" caption="You both said yes">
      <OwnAvatar />
      <View style={styles.frame}>
        <Image source={PORTRAITS[3]} accessibilityLabel="" style={styles.portrait} />
      </View>
    </CaptionedPicture>
  );
}

function CoinIllustration() {
  const { rewards } = useRules();
  return (
    <CaptionedPicture icon="gift" caption={`${rewards.signup} coins to start`}>
      <CoinIcon size={44} />
      <CoinIcon size={AVATAR_SIZE + 2 * FRAME_WIDTH} />
      <CoinIcon size={44} />
    </CaptionedPicture>
  );
}

export const INTRODUCTION_PAGES = [
  {
    title: 'Start with a place',
    getMessage: () =>
      "Pick a spot on the map and tap “I'm going”. Others see the day and the part of the day, never your exact time.",
    Illustration: PlanIllustration,
  },
  {
    title: "Meet who's going",
    getMessage: () =>
      "Like the people you'd enjoy meeting there. When they like you back, it's a match. That part is always free.",
    Illustration: MatchIllustration,
  },
  {
    title: 'Show up, earn coins',
    getMessage: ({ costs, rewards }: Rules) =>
      `Unlocking a chat costs ${costs.unlock_chat} coins and covers you both. You earn ${rewards.checkin} every time you check in at a meetup.`,
    Illustration: CoinIllustration,
  },
] as const;

const useStyles = createThemedStyles((colors) => ({
  frame: {
    padding: FRAME_WIDTH,
    borderRadius: getTileRadius(AVATAR_SIZE) + FRAME_WIDTH,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  portrait: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: getTileRadius(AVATAR_SIZE) },
}));
