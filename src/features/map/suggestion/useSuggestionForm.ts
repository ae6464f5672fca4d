import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { mixed, object } from 'yup';
import { getData } from '@/api/client';
import { createPlaceSuggestion, type PlaceCategory } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { useDiscardConfirmation } from '@/components/form/useDiscardConfirmation';
import { showErrorToast } from '@/components/ToastHost';
import { createTextSchema } from '@/lib/validation';
import type { MapCamera } from '@/platform/mapView';
import { CITY_ZOOM, STREET_ZOOM } from '../mapGeometry';
import { useLastMapCamera } from '../mapSnapshot';

export interface SuggestionValues {
  name: string;
  category: PlaceCategory;
  /** Its centre is the place's position. */
  camera: MapCamera;
}

function createSuggestionSchema(nameMaxLength: number) {
  return object({
    name: createTextSchema(nameMaxLength).required('Enter the name of the place'),
    category: mixed<PlaceCategory>().required('Choose what kind of place it is'),
    camera: mixed<MapCamera>()
      .required()
      .test('zoom', 'Zoom in until the pin is right on the place', ({ zoom }) => zoom >= CITY_ZOOM),
  });
}

export function useSuggestionForm(initialName = '') {
  const { placeNameMaxLength } = useRules().limits;
  const { center } = useLastMapCamera();
  const { control, handleSubmit, formState } = useForm<SuggestionValues>({
    resolver: yupResolver(createSuggestionSchema(placeNameMaxLength)),
    defaultValues: { name: initialName, camera: { center, zoom: STREET_ZOOM } },
  });
  // The map reports its camera without being moved, so that field does not count as an edit.
  const { name: isNameEdited = false, category: isCategoryEdited = false } = formState.dirtyFields;
  const { allowLeaving } = useDiscardConfirmation(isNameEdited || isCategoryEdited);
  const mutation = useMutation({
    mutationFn: ({ name, category, camera }: SuggestionValues) =>
      getData(createPlaceSuggestion({ body: { name, category, ...camera.center } })),
    onSuccess: allowLeaving,
    meta: { errorMessages: { rate_limited: "That's plenty of suggestions for one day. Send this one tomorrow." } },
  });

  return {
    control,
    submitForm: handleSubmit(
      (values) => mutation.mutate(values),
      // On a small phone the invalid field can be out of view.
      () => showErrorToast('Add a name, a position and a kind of place.'),
    ),
    isSubmitting: mutation.isPending,
    suggestion: mutation.data,
  };
}
