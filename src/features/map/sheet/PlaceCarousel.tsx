import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { PlaceCard } from '@/api/generated';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { BusyPlaceCard } from './BusyPlaceCard';

const CARD_GAP = spacing.sm;
const MAX_CARD_WIDTH = 300;
const MIN_NEXT_CARD_WIDTH = 20;

export interface HighlightProps {
  highlightedId: string | undefined;
  onHighlight: (placeId: string) => void;
}

/** The card in view highlights its marker. */
export function PlaceCarousel({ places, highlightedId, onHighlight }: HighlightProps & { places: PlaceCard[] }) {
  const scrollRef = useRef<ScrollView>(null);
  const availableWidth = useWindowDimensions().width - 2 * SCREEN_GUTTER;
  const cardWidth = places.length > 1 ? Math.min(availableWidth - MIN_NEXT_CARD_WIDTH, MAX_CARD_WIDTH) : availableWidth;
  const snapInterval = cardWidth + CARD_GAP;

  const scrollToHighlight = useEffectEvent(() => {
    const index = places.findIndex(({ id }) => id === highlightedId);
    scrollRef.current?.scrollTo({ x: index * snapInterval, animated: false });
  });
  // Panning the map reorders the cards.
  useEffect(() => scrollToHighlight(), [places]);

  function highlightCardAt(offset: number) {
    const place = places[Math.round(offset / snapInterval)];
    if (place && place.id !== highlightedId) onHighlight(place.id);
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="group"
      aria-label="Busiest places"
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={snapInterval}
      decelerationRate="fast"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => highlightCardAt(nativeEvent.contentOffset.x)}
      contentContainerStyle={styles.content}
    >
      {places.map((place) => (
        <BusyPlaceCard key={place.id} place={place} width={cardWidth} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_GUTTER },
});
