import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Input } from '@/components/form/Input';
import { Hint } from '@/components/Hint';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { ScrollBody } from '@/components/ScrollBody';
import { SkeletonRows } from '@/components/Skeleton';
import { TextButton } from '@/components/TextButton';
import { PickerModal } from '@/features/map/picker/PickerModal';
import { useServices, type PositionFailure } from '@/platform/services';
import { buildCityChoice, type HomeChoice } from './homeChoice';
import { useCitySearch } from './useCitySearch';

interface CitySearchModalProps {
  /** Why the phone's position could not be used. */
  positionFailure?: PositionFailure;
  onSelect: (choice: HomeChoice) => void;
  onClose: () => void;
}

function CityResults({ searchText, onSelect }: Pick<CitySearchModalProps, 'onSelect'> & { searchText: string }) {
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

function PositionFailureNotice({ failure }: { failure: PositionFailure }) {
  const { openSettings } = useServices();
  const isDenied = failure === 'permission_denied';
  return (
    <Notice
      icon="navigate-circle-outline"
      tone="accent"
      title={isDenied ? 'Location is off' : "We couldn't find you"}
      subtitle="Choose your city instead."
      trailing={isDenied && <TextButton label="Settings" onPress={() => void openSettings()} />}
    />
  );
}

/** Full screen, so that the results have room above the keyboard. */
export function CitySearchModal({ positionFailure, onSelect, onClose }: CitySearchModalProps) {
  const [text, setText] = useState('');
  const searchText = text.trim();
  const prompt = positionFailure ? (
    <PositionFailureNotice failure={positionFailure} />
  ) : (
    <Hint icon="airplane-outline" text="Travelling? Choose where you're headed. You can change it at any time." />
  );

  return (
    <PickerModal title="Choose a city" onClose={onClose}>
      <ScrollBody>
        <Input
          label="City"
          icon="search"
          placeholder="Search for a city"
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          value={text}
          onChangeText={setText}
        />
        <Column gap="sm">{searchText ? <CityResults searchText={searchText} onSelect={onSelect} /> : prompt}</Column>
      </ScrollBody>
    </PickerModal>
  );
}
