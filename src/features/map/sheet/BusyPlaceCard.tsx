import { StyleSheet } from 'react-native';
import type { PlaceCard } from '@/api/generated';
import { AvatarStack } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { CategoryTile } from '@/components/IconTile';
import { Column, Row } from '@/components/layout';
import { Subtitle } from '@/components/Subtitle';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { CATEGORY_STYLES } from '@/design/categories';
import { spacing } from '@/design/tokens';
import { formatDistance, joinDetails } from '@/lib/text';
import { useOpenPlace } from '../hooks/useOpenPlace';
import { formatGoingCount } from '../mapLabels';

export function BusyPlaceCard({ place, width }: { place: PlaceCard; width?: number }) {
  const openPlace = useOpenPlace();
  return (
    <Card onPress={() => openPlace(place)} style={[styles.card, { width }]}>
      <Row style={styles.heading}>
        <CategoryTile category={place.category} />
        <Column isFlexible>
          <Text variant="bodyBold" numberOfLines={1}>
            {place.name}
          </Text>
          <Subtitle numberOfLines={1}>
            {joinDetails(CATEGORY_STYLES[place.category].label, formatDistance(place.distanceKm))}
          </Subtitle>
        </Column>
      </Row>
      <Row gap="xs" justify="space-between">
        <Row gap="xs">
          <AvatarStack photos={place.previewPhotos} />
          <Text variant="smallBold">{formatGoingCount(place.goingCount)}</Text>
        </Row>
        {place.offerTitle !== null && <Tag isSingleLine icon="pricetag" tone="accent" label={place.offerTitle} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, justifyContent: 'space-between' },
  heading: { gap: 12 },
});
