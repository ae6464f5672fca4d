import { StyleSheet } from 'react-native';
import type { Proposal } from '@/api/generated';
import { Button } from '@/components/Button';
import { CategoryPin } from '@/components/CategoryPin';
import { Celebration } from '@/components/Celebration';
import { Column } from '@/components/layout';
import { MapIllustration } from '@/components/MapIllustration';
import { Text } from '@/components/Text';
import { radii } from '@/design/tokens';
import { useAddToCalendar } from '@/features/meetups/useAddToCalendar';
import { formatDateTime } from '@/lib/dates';

interface CalendarOfferProps {
  proposal: Proposal;
  partnerName: string;
  onClose: () => void;
}

/** Confirms an accepted proposal, and offers to add it to the calendar. */
export function CalendarOffer({ proposal: { place, startsAt }, partnerName, onClose }: CalendarOfferProps) {
  const addToCalendar = useAddToCalendar();
  const title = `${place.name} with ${partnerName}`;

  function openCalendar() {
    onClose();
    addToCalendar({ title, place, startsAt });
  }

  return (
    <>
      <Column align="center" justify="center" style={styles.map}>
        <MapIllustration />
        <Celebration>
          <CategoryPin category={place.category} size={60} />
        </Celebration>
      </Column>
      <Column>
        <Text variant="section" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {formatDateTime(startsAt, place.timeZone)}
        </Text>
      </Column>
      <Column>
        <Button label="Add to calendar" icon="calendar" onPress={openCalendar} />
        <Button label="Not now" variant="plain" isCompact onPress={onClose} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 132, borderRadius: radii.xl, overflow: 'hidden' } });
