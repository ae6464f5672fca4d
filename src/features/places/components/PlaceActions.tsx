import { useNavigation } from '@react-navigation/native';
import type { PlaceDetail, PlaceSummary } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { ActionBar } from '@/components/ActionBar';
import { ButtonPair } from '@/components/ButtonPair';
import { IconButton } from '@/components/IconButton';
import { useServices } from '@/platform/services';

export function PlaceActions({ place, onAddPlan }: { place: PlaceDetail; onAddPlan: () => void }) {
  const navigation = useNavigation();
  const { maxActivePlanCount } = useRules().limits;
  const limitNote = `You have ${maxActivePlanCount} plans already. Delete one to add another.`;
  return (
    <ActionBar note={place.canCreatePlan ? undefined : limitNote}>
      <ButtonPair
        secondary={{ label: 'Host here', onPress: () => navigation.navigate('CreateEvent', { placeId: place.id }) }}
        primary={
          place.canCreatePlan
            ? { label: place.ownPlans.length > 0 ? 'Add a day' : "I'm going", icon: 'add-circle', onPress: onAddPlan }
            : { label: 'My plans', icon: 'calendar', onPress: () => navigation.navigate('MyPlans') }
        }
      />
    </ActionBar>
  );
}

export function SharePlaceButton({ place: { id, name }, isFloating }: { place: PlaceSummary; isFloating: boolean }) {
  const { apiUrl, shareSheet } = useServices();
  const text = `See who's going to ${name} on Samespot.\n${apiUrl}/link/place/${id}`;
  return (
    <IconButton
      icon="share-outline"
      label="Share place"
      isFloating={isFloating}
      onPress={() => void shareSheet.shareText(text)}
    />
  );
}
