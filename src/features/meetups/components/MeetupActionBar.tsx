import { useNavigation } from '@react-navigation/native';
import type { MeetupDetail } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { useExploreMapAction } from '@/features/map/useExploreMapAction';
import { isMeetupOpen } from '../meetupState';
import { useCheckin } from '../useCheckin';
import { CheckinDialog } from './CheckinDialog';

interface CheckinBarProps {
  meetup: MeetupDetail;
  isPending: boolean;
  onCheckin: () => void;
}

function CheckinBar({ meetup, isPending, onCheckin }: CheckinBarProps) {
  const { checkinOpensMinutesBefore } = useRules().limits;
  const isOnline = useIsOnline();

  function getDisabledReason() {
    if (!isOnline) return 'Checking in needs a connection.';
    if (meetup.allowedActions.includes('check_in')) return undefined;
    return `Check-in opens ${checkinOpensMinutesBefore} minutes before the start.`;
  }

  const disabledReason = getDisabledReason();
  return (
    <ActionBar note={disabledReason}>
      <Button
        label="Check in and earn"
        coinAmount={meetup.checkinReward}
        isDisabled={disabledReason !== undefined}
        isLoading={isPending}
        onPress={onCheckin}
      />
    </ActionBar>
  );
}

function NextStepBar({ meetup: { allowedActions, threadId, partner, status } }: { meetup: MeetupDetail }) {
  const navigation = useNavigation();
  const exploreMapAction = useExploreMapAction();
  const shouldPropose = partner !== null && status !== 'scheduled';
  return (
    <ActionBar>
      {allowedActions.includes('open_chat') ? (
        <Button
          label={shouldPropose ? 'Plan another meetup' : 'Open chat'}
          onPress={() => navigation.navigate('Chat', { threadId, shouldPropose }, { pop: true })}
        />
      ) : (
        <Button {...exploreMapAction} />
      )}
    </ActionBar>
  );
}

export function MeetupActionBar({ meetup }: { meetup: MeetupDetail }) {
  const { submitCheckin, dismissResult, isPending, result } = useCheckin(meetup.id);
  return (
    <>
      {isMeetupOpen(meetup) && !meetup.checkedInAt ? (
        <CheckinBar meetup={meetup} isPending={isPending} onCheckin={submitCheckin} />
      ) : (
        <NextStepBar meetup={meetup} />
      )}
      {result && (
        <CheckinDialog
          result={result}
          reward={meetup.checkinReward}
          isRetrying={isPending}
          onRetry={submitCheckin}
          onClose={dismissResult}
        />
      )}
    </>
  );
}
