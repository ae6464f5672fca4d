import { Card } from '@/components/Card';
import { Hint } from '@/components/Hint';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { ActionRow } from '@/components/SettingsRow';
import { SettingsSection } from '@/features/settings/SettingsSection';
import { AccountDataSection } from './AccountDataSection';
import { useSignOutEverywhere } from './accountMutations';
import { confirmSignOut } from './confirmSignOut';
import { useOwnAccount } from './ownAccountQueries';

export function AccountScreen() {
  const { email } = useOwnAccount();
  const signOutEverywhere = useSignOutEverywhere();
  return (
    <Screen>
      <ScreenHeader title="Account and data" />
      <ScrollBody>
        <Card>
          <ListRow
            leading={<IconTile icon="mail" tone="brand" />}
            title={email}
            subtitle="Your sign-in email. Members never see it."
          />
        </Card>
        <SettingsSection title="Signing out">
          <ActionRow
            icon="log-out-outline"
            label="Sign out"
            description="On this phone only"
            onPress={confirmSignOut}
          />
          <ActionRow
            icon="phone-portrait-outline"
            label="Sign out everywhere"
            description={signOutEverywhere.isPending ? 'Signing out…' : "If you've lost a phone or used someone else's"}
            onPress={signOutEverywhere.confirmAndMutate}
          />
        </SettingsSection>
        <AccountDataSection />
        <Hint
          icon="shield-checkmark-outline"
          text="After deletion we keep an unreadable fingerprint of your email, so that nobody can dodge a block or a suspension by starting again."
        />
      </ScrollBody>
    </Screen>
  );
}
