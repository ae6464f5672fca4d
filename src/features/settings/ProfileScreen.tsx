import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { SettingsRow } from '@/components/SettingsRow';
import { useTabScrollRef } from '@/components/useTabScrollRef';
import { confirmSignOut } from '@/features/account/confirmSignOut';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { useOwnPlans } from '@/features/plans/planQueries';
import { CoinPill } from '@/features/wallet/CoinPill';
import { AppearanceRow } from './AppearanceRow';
import { OwnProfileCard } from './OwnProfileCard';
import { formatPreferences } from './preferences';
import { SettingsSection } from './SettingsSection';
import { VisibilityRow } from './VisibilityRow';

function MeetingSection() {
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const planCount = useOwnPlans().data?.length;
  return (
    <SettingsSection title="Meeting people">
      <SettingsRow
        icon="location-outline"
        label="My plans"
        value={planCount ? `${planCount} upcoming` : undefined}
        onPress={() => navigation.navigate('MyPlans')}
      />
      <VisibilityRow />
      <SettingsRow
        icon="options-outline"
        label="Who I want to meet"
        value={formatPreferences(profile)}
        onPress={() => navigation.navigate('Preferences')}
      />
      <SettingsRow
        icon="home-outline"
        label="Home city"
        value={profile.homeCity?.name}
        onPress={() => navigation.navigate('HomeCity')}
      />
      <SettingsRow icon="wallet-outline" label="Coins and invites" onPress={() => navigation.navigate('Wallet')} />
    </SettingsSection>
  );
}

const APP_LINKS = [
  { icon: 'notifications-outline', label: 'Notifications', screen: 'NotificationSettings' },
  { icon: 'shield-checkmark-outline', label: 'Safety tips', screen: 'SafetyTips' },
  { icon: 'ban-outline', label: 'Blocked people', screen: 'BlockedPeople' },
  { icon: 'archive-outline', label: 'Ended matches', screen: 'EndedMatches' },
  { icon: 'person-circle-outline', label: 'Account and data', screen: 'Account' },
  { icon: 'information-circle-outline', label: 'About and contact', screen: 'About' },
] as const;

function AppSection() {
  const navigation = useNavigation();
  return (
    <SettingsSection title="App and safety">
      <AppearanceRow />
      {APP_LINKS.map(({ screen, ...row }) => (
        <SettingsRow key={screen} {...row} onPress={() => navigation.navigate(screen)} />
      ))}
    </SettingsSection>
  );
}

export function ProfileScreen() {
  const scrollRef = useTabScrollRef();
  const profile = useOwnProfile();
  return (
    <Screen>
      <TabHeader title="Profile" subtitle={profile.homeCity?.name}>
        <CoinPill />
      </TabHeader>
      <ScrollBody ref={scrollRef}>
        <OwnProfileCard profile={profile} />
        <MeetingSection />
        <AppSection />
        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="secondary"

          onPress={confirmSignOut}
        />
      </ScrollBody>
    </Screen>
  );
}
