import type { PlaceCategory } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { Hint } from '@/components/Hint';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { TextButton } from '@/components/TextButton';
import { CATEGORY_STYLES, PLACE_CATEGORIES } from '@/design/categories';
import { spacing } from '@/design/tokens';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import type { ExploredArea } from '../exploredArea';
import { clearRecentSearches, useRecentSearches } from './recentSearches';
import { CityResultRow, PlaceResultRow, type SearchHandlers } from './SearchRows';

interface SearchShortcutsProps extends SearchHandlers {
  onHomePress: (home: ExploredArea) => void;
  onCategoryPress: (category: PlaceCategory) => void;
}

/** What Search offers before any text is typed. */
export function SearchShortcuts({ onPlacePress, onCityPress, onHomePress, onCategoryPress }: SearchShortcutsProps) {
  const { home, homeCity } = useOwnProfile();
  const recentResults = useRecentSearches();

  return (
    <>
      <ListRow
        leading={<IconTile icon="home" tone="brand" />}
        title="Home"
        subtitle={homeCity?.name}
        onPress={() => onHomePress({ center: home, cityName: homeCity?.name ?? null })}
      />
      {recentResults.length > 0 && (
        <Column gap="sm">
          <SectionHeader title="Recent">
            <TextButton label="Clear" onPress={clearRecentSearches} />
          </SectionHeader>
          {recentResults.map((result) =>
            'category' in result ? (
              <PlaceResultRow key={result.id} place={result} onPress={onPlacePress} />
            ) : (
              <CityResultRow key={result.id} city={result} onPress={onCityPress} />
            ),
          )}
        </Column>
      )}
      <Column gap="xs">
        <SectionHeader title="Browse the map" />
        <Row isWrapping style={{ columnGap: spacing.xs }}>
          {PLACE_CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={CATEGORY_STYLES[category].pluralLabel}
              icon={CATEGORY_STYLES[category].icon}
              onPress={() => onCategoryPress(category)}
            />
          ))}
        </Row>
      </Column>
      <Hint icon="airplane-outline" text="Travelling? Search for a city and make plans before you arrive." />
    </>
  );
}
