import type { NotificationSettings } from '@/api/generated';
import { Column } from '@/components/layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { SwitchRow } from '@/components/SettingsRow';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { IconName } from '@/design/icons';
import { useNotificationSettings, useUpdateNotificationSettings } from './notificationQueries';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';

interface Category {
  name: keyof NotificationSettings;
  icon: IconName;
  label: string;
  description: string;
}

const CATEGORIES: Category[] = [
  { name: 'likes', icon: 'sparkles-outline', label: 'Likes', description: 'Someone would like to meet you' },
  { name: 'matches', icon: 'people-outline', label: 'Matches', description: 'New matches and unlocked chats' },
  { name: 'messages', icon: 'chatbubble-outline', label: 'Messages', description: 'From matches and event groups' },
  { name: 'proposals', icon: 'calendar-outline', label: 'Suggestions', description: 'Suggested meetups and answers' },
  { name: 'meetups', icon: 'location-outline', label: 'Meetups', description: 'Check-ins and cancellations' },
  { name: 'events', icon: 'ticket-outline', label: 'Events', description: 'Invitations, changes and open spots' },
];

function CategorySwitch({ name, isOn, ...row }: Category & { isOn: boolean }) {
  const { mutate, isPending, variables } = useUpdateNotificationSettings();
  return (
    <SwitchRow
      {...row}
      isOn={isPending ? variables[name] === true : isOn}
      onChange={(value) => mutate({ [name]: value })}
    />
  );
}

export function NotificationSettingsScreen() {
  const query = useNotificationSettings();
  return (
    <Screen>
      <ScreenHeader title="Notifications" />
      <ScrollBody>
        <QueryView query={query} skeleton={<SkeletonRows />}>
          {(settings) => (
            <>
              <Text color="textSecondary">Choose what shows a banner in the app.</Text>
              <Column>
                {CATEGORIES.map((category) => (
                  <CategorySwitch key={category.name} {...category} isOn={settings[category.name]} />
                ))}
              </Column>
              <ReminderPermissionNotice />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
