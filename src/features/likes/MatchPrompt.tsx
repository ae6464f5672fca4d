import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import type { Match } from '@/api/generated';
import { AvatarPair } from '@/components/AvatarPair';
import { Button } from '@/components/Button';
import { CategoryPin } from '@/components/CategoryPin';
import { Celebration } from '@/components/Celebration';
import { Dialog } from '@/components/Dialog';
import { Column } from '@/components/layout';
import { Logo } from '@/components/Logo';
import { MapIllustration } from '@/components/MapIllustration';
import { Text } from '@/components/Text';
import { applyOpacity } from '@/design/colors';
import { useTheme } from '@/design/theme';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { formatDayPhrase } from '@/features/plans/planLabels';
import { MATCH_PHRASES } from './likeLabels';

const AVATAR_SIZE = 96;
const BADGE_SIZE = 46;

function MatchHero({ match }: { match: Match }) {
  const { colors } = useTheme();
  const { photo } = useOwnProfile();
  const place = match.sharedPlan?.place ?? match.place;
  const badge = place ? <CategoryPin category={place.category} size={BADGE_SIZE} /> : <Logo size={BADGE_SIZE} />;
  return (
    <Column align="center" justify="flex-end" style={styles.hero}>
      <MapIllustration />
      <LinearGradient
        colors={[applyOpacity(colors.surface, 0), colors.surface]}
        locations={[0.4, 1]}
        style={StyleSheet.absoluteFill}
      />
      <Celebration>
        <AvatarPair ownPhoto={photo} otherPhoto={match.partner.photo} size={AVATAR_SIZE} badge={badge} />
      </Celebration>
    </Column>
  );
}

function MatchMessage({ match: { partner, intent, sharedPlan, place } }: { match: Match }) {
  const opening = `You and ${partner.firstName} matched ${MATCH_PHRASES[intent]}`;
  if (sharedPlan) {
    const dayText = sharedPlan.isSameDay ? ` ${formatDayPhrase(sharedPlan.date, sharedPlan.place.timeZone)}` : '';
    return (
      <>
        {opening}, and you're both going to <Text variant="bodyBold">{sharedPlan.place.name}</Text>
        {dayText}.
      </>
    );
  }
  if (!place) return `${opening}.`;
  return (
    <>
      {opening} at <Text variant="bodyBold">{place.name}</Text>.
    </>
  );
}

export function MatchPrompt({ match, onClose }: { match: Match; onClose: () => void }) {
  const navigation = useNavigation();

  function planMeetup() {
    onClose();
    navigation.navigate('Chat', { threadId: match.id, shouldPropose: true });
  }

  return (
    <Dialog
      title="Same spot!"
      hero={<MatchHero match={match} />}
      message={<MatchMessage match={match} />}
      onClose={onClose}
    >
      <Button label="Plan meetup" icon="calendar" onPress={planMeetup} />
      <Button label="Keep exploring" variant="plain" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ hero: { height: 180, overflow: 'hidden' } });
