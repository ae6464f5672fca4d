import type { StaticScreenProps } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout';
import { OfflineBanner } from '@/components/OfflineBanner';
import { getVisibleData } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { BackButton } from '@/components/ScreenHeader';
import { useDisclosure } from '@/components/useDisclosure';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { SafetyMenu } from '@/features/moderation/SafetyMenu';
import { PersonActions } from './components/PersonActions';
import { ProfileCardView } from './components/ProfileCardView';
import { useProfileCard } from './profileCardQueries';

/** `placeId` is where the member found this person. */
export function PersonScreen({ route }: StaticScreenProps<{ profileId: string; placeId?: string }>) {
  const { profileId, placeId } = route.params;
  const insets = useSafeAreaInsets();
  const safetyMenu = useDisclosure();
  const cardQuery = useProfileCard(profileId);
  const card = getVisibleData(cardQuery);
  // The member's own card allows nothing.
  const hasActions = card !== undefined && card.allowedActions.length > 0;

  return (
    <Screen>
      <Column style={[styles.banner, { paddingTop: insets.top }]}>
        <OfflineBanner />
      </Column>
      <Column isFlexible>
        <ProfileCardView query={cardQuery} />
        <Row justify="space-between" style={styles.buttons}>
          <BackButton backIcon="chevron-down" isFloating />
          {hasActions && <IconButton icon="flag-outline" label="Safety options" isFloating onPress={safetyMenu.open} />}
        </Row>
      </Column>
      {hasActions && (
        <>
          <PersonActions card={card} placeId={placeId} />
          <SafetyMenu isOpen={safetyMenu.isOpen} onClose={safetyMenu.close} person={card} matchId={card.match?.id} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.xs },
  buttons: { position: 'absolute', top: spacing.xl, left: spacing.xl, right: spacing.xl, pointerEvents: 'box-none' },
});
