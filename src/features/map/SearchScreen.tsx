import { useState } from 'react';
import { Column } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { BackButton, HeaderBar } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { useExploredArea } from './exploredArea';
import { SearchInput } from './search/SearchInput';
import { SearchResults } from './search/SearchResults';
import { SearchShortcuts } from './search/SearchShortcuts';
import { useSearchActions } from './search/useSearchActions';

export function SearchScreen() {
  const { center } = useExploredArea();
  const { showArea, showCity, showCategory, openPlace, suggestPlace } = useSearchActions();
  const [text, setText] = useState('');
  const searchText = text.trim();

  return (
    <Screen>
      <HeaderBar>
        <BackButton />
        <Column isFlexible>
          <SearchInput text={text} onChange={setText} autoFocus />
        </Column>
      </HeaderBar>
      <ScrollBody>
        {searchText ? (
          <SearchResults
            text={searchText}
            origin={center}
            emptyAction={{ label: 'Suggest a place', icon: 'add-circle', onPress: () => suggestPlace(searchText) }}
            onPlacePress={openPlace}
            onCityPress={showCity}
          />
        ) : (
          <SearchShortcuts
            onPlacePress={openPlace}
            onCityPress={showCity}
            onHomePress={showArea}
            onCategoryPress={showCategory}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
