import { useState } from 'react';
import { useDisclosure } from '@/components/useDisclosure';
import { useServices, type PositionFailure } from '@/platform/services';
import { buildPositionChoice, type HomeChoice } from './homeChoice';

/** Takes the home from the phone's position, and falls back to the city search when there is none. */
export function useHomePicker(onChange: (choice: HomeChoice) => void) {
  const { location } = useServices();
  const citySearch = useDisclosure();
  const [isLocating, setIsLocating] = useState(false);
  const [positionFailure, setPositionFailure] = useState<PositionFailure>();

  function selectHome(choice: HomeChoice) {
    setPositionFailure(undefined);
    citySearch.close();
    onChange(choice);
  }

  async function requestPosition() {
    setIsLocating(true);
    const { position, failure } = await location.requestPosition('approximate');
    setIsLocating(false);
    if (position) return selectHome(buildPositionChoice(position));
    setPositionFailure(failure);
    citySearch.open();
  }

  return { citySearch, isLocating, positionFailure, selectHome, requestPosition: () => void requestPosition() };
}
