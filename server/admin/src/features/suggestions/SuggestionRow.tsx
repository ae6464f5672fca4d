import { Button } from '@mantine/core';
import { Link } from 'react-router';
import { approvePlaceSuggestion, rejectPlaceSuggestion, type PlaceSuggestion } from '../../api/generated';
import { ActionDialog } from '../../components/ActionDialog.tsx';
import { DialogButton } from '../../components/DialogButton.tsx';
import { CategoryTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/List.tsx';
import { CATEGORY_STYLES } from '../../design/categories.ts';
import { formatElapsedTime } from '../../lib/dates.ts';
import { MapLink } from '../places/MapLink.tsx';
import { PlaceDialog } from '../places/PlaceDialog.tsx';

function SuggestionActions({ suggestion }: { suggestion: PlaceSuggestion }) {
  const { id, name, status, placeId } = suggestion;
  if (status === 'rejected') return null;
  if (placeId) {
    return (
      <Button component={Link} to={`/places/${placeId}`} variant="default" size="sm">
        Open place
      </Button>
    );
  }
  return (
    <>
      <DialogButton label="Reject" aria-label={`Reject ${name}`} variant="default" size="sm">
        <ActionDialog
          title={`Reject ${name}?`}
          description="It won't appear on the map. You can still add it yourself under Places."
          submitLabel="Reject suggestion"
          successMessage="Suggestion rejected"
          onSubmit={() => rejectPlaceSuggestion({ path: { id } })}
        />
      </DialogButton>
      <DialogButton label="Approve" aria-label={`Approve ${name}`} variant="light" size="sm">
        <PlaceDialog
          place={suggestion}
          title="Approve this place"
          description="Check that it's public and not on the map already, and correct anything that needs it."
          submitLabel="Add to the map"
          successMessage="The place is on the map"
          onSubmit={(body) => approvePlaceSuggestion({ path: { id }, body })}
        />
      </DialogButton>
    </>
  );
}

export function SuggestionRow({ suggestion }: { suggestion: PlaceSuggestion }) {
  const { name, category, createdAt } = suggestion;
  return (
    <ListRow
      leading={<CategoryTile category={category} />}
      title={name}
      subtitle={
        <>
          {CATEGORY_STYLES[category].label} · Suggested {formatElapsedTime(createdAt)} ·{' '}
          <MapLink position={suggestion} />
        </>
      }
      trailing={<SuggestionActions suggestion={suggestion} />}
    />
  );
}
