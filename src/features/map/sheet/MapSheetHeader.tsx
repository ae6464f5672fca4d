import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { MapContent } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout';
import { Subtitle } from '@/components/Subtitle';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SCREEN_GUTTER, sizes, spacing } from '@/design/tokens';
import { MAX_BAR_FONT_SCALE } from '@/design/typography';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { useMapFilters } from '../mapFilters';
import { formatAreaSubtitle, formatAreaTitle } from '../mapLabels';

interface MapSheetHeaderProps {
  content: MapContent | undefined;
  isExpanded: boolean;
  onToggle: () => void;
}

export function MapSheetHeader({ content, isExpanded, onToggle }: MapSheetHeaderProps) {
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const filters = useMapFilters();
  const openOffers = () => navigation.navigate('Offers');

  return (
    <Row gap="xs" style={styles.header}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
        <Text variant="section" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatAreaTitle(content)}
        </Text>
        <Row gap="xs">
          <Subtitle numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatAreaSubtitle(content, filters)}
          </Subtitle>
          <Row style={styles.toggleLabel}>
            <Text variant="smallBold" color="brandText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {isExpanded ? 'Show map' : 'See all'}
            </Text>
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={14} color="brandText" />
          </Row>
        </Row>
      </Touchable>
      {isNarrowLayout ? (
        <IconButton label="Offers" icon="pricetag-outline" onPress={openOffers} />
      ) : (
        <Chip label="Offers" icon="pricetag-outline" onPress={openOffers} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 2, paddingBottom: spacing.sm },
  toggle: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  toggleLabel: { gap: 2 },
});
