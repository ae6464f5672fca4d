import type { PlaceCategory } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { CATEGORY_STYLES, PLACE_CATEGORIES } from '@/design/categories';

interface CategoryChipsProps {
  value: PlaceCategory | undefined;
  onChange: (category: PlaceCategory | undefined) => void;
}

/** Filters a map by one category. Pressing the selected chip clears the filter. */
export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  return PLACE_CATEGORIES.map((category) => (
    <Chip
      key={category}
      role="checkbox"
      label={CATEGORY_STYLES[category].pluralLabel}
      icon={CATEGORY_STYLES[category].icon}
      isSelected={category === value}
      isFloating
      onPress={() => onChange(category === value ? undefined : category)}
    />
  ));
}
