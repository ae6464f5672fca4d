import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { MeetupStatus, Proposal, ProposalStatus } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CategoryPin } from '@/components/CategoryPin';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { MapIllustration } from '@/components/MapIllustration';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/design/icons';
import { radii, spacing } from '@/design/tokens';
import { formatBill } from '@/features/meetups/meetupLabels';
import { formatDateTime } from '@/lib/dates';
import { ProposalActions } from './ProposalActions';
import { useProposalFlowContext } from './useProposalFlow';

const ACCEPTED_TAG = { label: 'Accepted', icon: 'checkmark-circle', tone: 'success' } as const;

const STATUS_TAGS: Record<ProposalStatus | MeetupStatus, ComponentProps<typeof Tag>> = {
  pending: { label: 'Waiting for an answer', icon: 'hourglass-outline', tone: 'accent' },
  countered: { label: 'Countered', icon: 'swap-horizontal' },
  declined: { label: 'Declined', icon: 'close' },
  withdrawn: { label: 'Withdrawn', icon: 'arrow-undo' },
  expired: { label: 'Expired', icon: 'time-outline' },
  accepted: ACCEPTED_TAG,
  scheduled: ACCEPTED_TAG,
  completed: { ...ACCEPTED_TAG, label: 'You met' },
  cancelled: { label: 'Meetup cancelled', icon: 'close' },
  missed: { label: 'Meetup missed', icon: 'time-outline' },
};

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={18} color="textSecondary" />
      <Text>{text}</Text>
    </Row>
  );
}

function PlaceBanner({ place }: Pick<Proposal, 'place'>) {
  const navigation = useNavigation();
  const { closeStep } = useProposalFlowContext();

  function openPlace() {
    closeStep();
    navigation.navigate('PlaceDetail', { placeId: place.id });
  }

  return (
    <Touchable aria-label={`${place.name}, view place`} onPress={openPlace} style={styles.banner}>
      <MapIllustration />
      <CategoryPin category={place.category} size={38} />
    </Touchable>
  );
}

export function ProposalCard({ proposal, style }: { proposal: Proposal; style?: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const { partnerName } = useProposalFlowContext();
  const { isOwn, place, startsAt, bill, status, meetup } = proposal;
  const isPending = status === 'pending';
  const isUpcoming = isPending || meetup?.status === 'scheduled';
  const needsAnswer = isPending && !isOwn;

  return (
    <Card style={[styles.card, style]}>
      {isUpcoming && <PlaceBanner place={place} />}
      <Column gap="xs" style={styles.body}>
        <Column gap="xxs">
          <Text variant="overline" color={isUpcoming ? 'brandText' : 'textSecondary'}>
            {`${isOwn ? 'You' : partnerName} ${needsAnswer ? 'suggests' : 'suggested'} a meetup`}
          </Text>
          <Text variant="section">{place.name}</Text>
        </Column>
        <Column gap="xxs">
          <DetailLine icon="time-outline" text={formatDateTime(startsAt, place.timeZone)} />
          <DetailLine icon="receipt-outline" text={formatBill(bill, partnerName)} />
        </Column>
        {!needsAnswer && (
          <Row>
            <Tag {...STATUS_TAGS[meetup?.status ?? status]} />
          </Row>
        )}
        {isPending && <ProposalActions proposal={proposal} />}
        {meetup && (
          <Button
            label="View meetup"
            variant={isUpcoming ? 'soft' : 'secondary'}
            isCompact
            onPress={() => navigation.navigate('MeetupDetail', { meetupId: meetup.id })}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: radii.xl },
  banner: { height: 84, alignItems: 'center', justifyContent: 'center' },
  body: { padding: spacing.md },
});
