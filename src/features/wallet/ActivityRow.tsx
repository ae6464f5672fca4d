import { useNavigation } from '@react-navigation/native';
import type { Activity, ActivityCode } from '@/api/generated';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Subtitle } from '@/components/Subtitle';
import { Tag } from '@/components/Tag';
import type { IconName } from '@/design/icons';
import { formatInstantDay } from '@/lib/dates';
import { CoinBadge } from './CoinBadge';
import type { ClaimMutation } from './walletQueries';

interface ActivityGuide {
  icon: IconName;
  /** An activity of several steps shows its progress instead. */
  hint?: string;
  /** Where the member can complete the activity. */
  screen: 'EditProfile' | 'CreateEvent' | 'Map' | 'Events';
}

const ACTIVITY_GUIDES: Record<ActivityCode, ActivityGuide> = {
  add_three_photos: { icon: 'images-outline', screen: 'EditProfile' },
  write_bio: { icon: 'create-outline', hint: 'A line or two is plenty', screen: 'EditProfile' },
  create_first_plan: { icon: 'location-outline', hint: 'Pick a place on the map', screen: 'Map' },
  create_weekly_plan: { icon: 'repeat-outline', hint: 'Comes back every week', screen: 'Map' },
  get_first_match: { icon: 'sparkles-outline', hint: "Like someone who's going", screen: 'Map' },
  attend_first_event: { icon: 'ticket-outline', hint: 'Join one and check in', screen: 'Events' },
  host_first_event: { icon: 'megaphone-outline', hint: 'Counts once people check in', screen: 'CreateEvent' },
  check_in_three_places: { icon: 'compass-outline', screen: 'Map' },
};

interface ActivityRowProps {
  activity: Activity;
  claim: ClaimMutation;
  /** Called before the row opens another screen. */
  onNavigate?: () => void;
}

function ClaimableRow({ activity: { code, title, reward }, claim }: ActivityRowProps) {
  const isOnline = useIsOnline();
  return (
    <ListRow
      leading={<IconTile icon={ACTIVITY_GUIDES[code].icon} tone="success" />}
      title={title}
      subtitle={isOnline ? 'Done' : 'Go online to claim'}
      trailing={
        <Button
          label={`Claim ${reward}`}
          accessibilityLabel={`Claim ${reward} coins: ${title}`}
          variant="soft"
          isCompact
          isDisabled={!isOnline}
          isLoading={claim.isPending && claim.variables === code}
          onPress={() => claim.mutate(code)}
        />
      }
    />
  );
}

function InProgressRow({ activity, onNavigate }: ActivityRowProps) {
  const navigation = useNavigation();
  const { code, title, reward, progressCount, targetCount } = activity;
  const { icon, hint, screen } = ACTIVITY_GUIDES[code];

  function openScreen() {
    onNavigate?.();
    if (screen === 'Map' || screen === 'Events') navigation.navigate('Tabs', { screen }, { pop: true });
    else navigation.navigate(screen);
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={hint}
      trailing={<CoinBadge amount={reward} />}
      onPress={openScreen}
    >
      {targetCount > 1 && (
        <Row gap="xs">
          <Column aria-hidden isFlexible style={{ maxWidth: 120 }}>
            <ProgressBar fraction={progressCount / targetCount} label={title} />
          </Column>
          <Subtitle>{`${progressCount} of ${targetCount}`}</Subtitle>
        </Row>
      )}
    </ListRow>
  );
}

function ClaimedRow({ activity: { code, title, reward, resetsAt } }: ActivityRowProps) {
  return (
    <ListRow
      leading={<IconTile icon={ACTIVITY_GUIDES[code].icon} tone="muted" />}
      title={title}
      subtitle={resetsAt ? `Next: ${formatInstantDay(resetsAt)}` : `You earned ${reward}`}
      trailing={<Tag icon="checkmark" label="Claimed" tone="success" />}
    />
  );
}

const ROW_COMPONENTS = { claimable: ClaimableRow, in_progress: InProgressRow, claimed: ClaimedRow };

export function ActivityRow(props: ActivityRowProps) {
  const StatusRow = ROW_COMPONENTS[props.activity.status];
  return <StatusRow {...props} />;
}
