import { useNavigation } from '@react-navigation/native';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { ProfileCardView } from './components/ProfileCardView';
import { useProfileCard } from './profileCardQueries';

export function ProfilePreviewScreen() {
  const navigation = useNavigation();
  const cardQuery = useProfileCard(useOwnProfile().id);
  return (
    <Screen>
      <ScreenHeader title="How others see you" />
      <ProfileCardView query={cardQuery} />
      <ActionBar note="Your email, birth date and location stay private.">
        <Button
          label="Edit profile"
          icon="create-outline"
          onPress={() => navigation.navigate('EditProfile', undefined, { pop: true })}
        />
      </ActionBar>
    </Screen>
  );
}
