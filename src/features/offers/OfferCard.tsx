import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { NearbyOffer } from '@/api/generated';
import { Card } from '@/components/Card';
import { CategoryTile } from '@/components/IconTile';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Subtitle } from '@/components/Subtitle';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useTheme } from '@/design/theme';
import { formatDistance } from '@/lib/text';
import { formatOfferEnd, isEndingSoon } from './offerLabels';

/** iOS cannot dash a border on one side only. */
function DashedDivider() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={1} aria-hidden>
      <Line x1={0} x2="100%" y1={0.5} y2={0.5} stroke={colors.borderStrong} strokeDasharray="3 3" />
    </Svg>
  );
}

export function OfferCard({ offer, hasDistance }: { offer: NearbyOffer; hasDistance: boolean }) {
  const navigation = useNavigation();
  const { title, details, place, distanceKm } = offer;
  return (
    <Card onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}>
      <ListRow leading={<CategoryTile category={place.category} size={56} />} title={title} subtitle={details} />
      <DashedDivider />
      <Row gap="xs" justify="space-between" isWrapping>
        <Row gap="xs" style={styles.place}>
          <Text variant="smallBold" numberOfLines={1}>
            {place.name}
          </Text>
          {hasDistance && <Subtitle style={styles.distance}>{formatDistance(distanceKm)}</Subtitle>}
        </Row>
        <Tag label={formatOfferEnd(offer)} tone={isEndingSoon(offer) ? 'accent' : 'muted'} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ place: { maxWidth: '100%' }, distance: { flexShrink: 0 } });
