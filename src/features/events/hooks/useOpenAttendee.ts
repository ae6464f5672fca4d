import { useNavigation } from '@react-navigation/native';
import { useOwnProfile } from '@/features/account/ownAccountQueries';

/** Opens an attendee's card, or the preview of the member's own. */
export function useOpenAttendee() {
  const navigation = useNavigation();
  const ownId = useOwnProfile().id;
  return (profileId: string) => {
    if (profileId === ownId) navigation.navigate('ProfilePreview');
    else navigation.navigate('Person', { profileId });
  };
}
