import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SkeletonRows } from '@/components/Skeleton';
import { buildCityChoice, type HomeChoice } from './homeChoice';
import { useCitySearch } from './useCitySearch';

interface CitySearchProps {
  onSelect: (choice: HomeChoice) => void;
}

function CityResults({ searchText, onSelect }: CitySearchProps & { searchText: string }) {
  const query = useCitySearch(searchText);
  return (
    <QueryView query={query} isCompact skeleton={<SkeletonRows count={3} />}>
      {({ cities }) =>
        cities.length === 0 ? (
          <EmptyState
            isCompact
            icon="search"
            title="No city by that name"
            message="Check the spelling, or try the nearest larger town."
          />
        ) : (
          cities.map((city) => {
            const choice = buildCityChoice(city);
            return (
              <ListRow
                key={city.id}
                leading={<IconTile icon="business-outline" />}
                title={choice.title}
                subtitle={choice.subtitle}
                onPress={() => onSelect(choice)}
              />
            );
          })
        )
      }
    </QueryView>
  );
}

export function CitySearch({ onSelect }: CitySearchProps) {
  const [text, setText] = useState('');
  const searchText = text.trim();
  return (
    <Column gap="sm">
      <Field label="City">
        <Input
          label="City"
          icon="search"
          placeholder="Search for your city"
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          value={text}
          onChangeText={setText}
        />
      </Field>
      {searchText !== '' && <CityResults searchText={searchText} onSelect={onSelect} />}
    </Column>
  );
}
