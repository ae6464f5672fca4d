import type { PlaceSummary } from '@/api/generated';
import { PickerField } from '@/components/form/PickerField';
import { useDisclosure } from '@/components/useDisclosure';
import { PickerModal } from './picker/PickerModal';
import { PlacePicker } from './picker/PlacePicker';

const PICKER_TITLE = 'Choose a place';

interface PlacePickerFieldProps {
  value: PlaceSummary | null;
  onChange: (place: PlaceSummary) => void;
  error?: string;
}

/** A form's Place field. It opens a picker with search and a map, also from inside a `Sheet`. */
export function PlacePickerField({ value, onChange, error }: PlacePickerFieldProps) {
  const picker = useDisclosure();

  function choosePlace(place: PlaceSummary) {
    picker.close();
    onChange(place);
  }

  return (
    <>
      <PickerField
        label="Place"
        icon="location-outline"
        text={value?.name}
        placeholder={PICKER_TITLE}
        actionLabel={value ? 'Change' : undefined}
        error={error}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <PickerModal title={PICKER_TITLE} onClose={picker.close}>
          <PlacePicker initialPlace={value} onChoose={choosePlace} />
        </PickerModal>
      )}
    </>
  );
}
