import { useState } from 'react';
import { SubmitBar } from '@/components/form/SubmitBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { buildCityChoice, buildPositionChoice, type HomeChoice } from './home/homeChoice';
import { HomePicker } from './home/HomePicker';
import { useSaveProfile } from './useSaveProfile';

export function HomeCityScreen() {
  const { home, homeCity } = useOwnProfile();
  const [newChoice, setNewChoice] = useState<HomeChoice>();
  const { saveProfile, isSaving } = useSaveProfile(newChoice !== undefined, 'Home city saved');
  const choice = newChoice ?? (homeCity ? buildCityChoice(homeCity) : buildPositionChoice(home));

  return (
    <Screen>
      <ScreenHeader title="Home city" />
      <ScrollBody>
        <Text color="textSecondary">Your starting point for places, events and offers.</Text>
        <HomePicker choice={choice} onChange={setNewChoice} />
      </ScrollBody>
      {newChoice && (
        <SubmitBar label="Save" isSubmitting={isSaving} onSubmit={() => saveProfile({ home: newChoice.coordinates })} />
      )}
    </Screen>
  );
}
