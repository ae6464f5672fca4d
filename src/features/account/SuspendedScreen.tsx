import { useEffect } from 'react';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout';
import { PageTitle } from '@/components/PageTitle';
import { Screen } from '@/components/Screen';
import { HeaderBar } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { useContactSupport } from '@/features/settings/useContactSupport';
import { useServices } from '@/platform/services';
import { AccountDataSection } from './AccountDataSection';
import { confirmSignOut } from './confirmSignOut';
import { useOwnAccount } from './ownAccountQueries';

/** A suspension cancels every meetup, and stops the sync that would remove their reminders. */
function useReminderRemoval(): void {
  const { reminders } = useServices();
  useEffect(() => {
    void reminders.clearReminders();
  }, [reminders]);
}

export function SuspendedScreen() {
  const { email, suspensionReason } = useOwnAccount();
  const { supportEmail, contactSupport } = useContactSupport();
  useReminderRemoval();

  return (
    <Screen>
      <HeaderBar>
        <Column isFlexible>
          <IconTile icon="lock-closed" tone="danger" />
        </Column>
        <Button isCompact variant="secondary" label="Sign out" onPress={confirmSignOut} />
      </HeaderBar>
      <ScrollBody>
        <PageTitle title="Your account is suspended">
          Your profile is hidden, and your meetups and events have been cancelled.
        </PageTitle>
        <Card>
          <Column gap="xxs">
            <Text variant="overline" color="dangerText">
              Why
            </Text>
            <Text variant="bodyBold">{suspensionReason}</Text>
          </Column>
        </Card>
        <Text selectable color="textSecondary">
          {`Think we got it wrong? Write to ${supportEmail} from ${email}, and we'll take another look.`}
        </Text>
        <AccountDataSection />
      </ScrollBody>
      <ActionBar>
        <Button icon="mail-outline" label="Contact us" onPress={contactSupport} />
      </ActionBar>
    </Screen>
  );
}
