import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FieldError } from '@/components/form/FieldError';
import { useCreateBlock, useSharedEvents, type BlockTarget } from './moderationQueries';
import { isSharedAsGuests, SharedEventList } from './SharedEventList';

interface BlockDialogProps {
  target: BlockTarget;
  onClose: () => void;
  /** Called after `onClose`. */
  onBlocked?: () => void;
}

export function BlockDialog({ target, onClose, onBlocked }: BlockDialogProps) {
  const { data: events = [], isLoading: areEventsLoading } = useSharedEvents(target);
  const block = useCreateBlock(target, () => {
    onClose();
    onBlocked?.();
  });
  const guestEventIds = events.filter((event) => isSharedAsGuests(event, target.targetId)).map(({ id }) => id);
  const canLeaveEvents = guestEventIds.length > 0;
  const isStaying = canLeaveEvents && block.isPending && block.variables.length === 0;

  return (
    <Dialog
      title={`Block ${target.firstName ?? 'this person'}?`}
      message="You won't see each other anywhere on Samespot, and any match or meetup between you ends. We won't tell them."
      details={<SharedEventList events={events} memberId={target.targetId} />}
      onClose={onClose}
    >
      {block.error && <FieldError message={getErrorMessage(block.error)} />}
      <Button
        label={canLeaveEvents ? 'Block and leave' : 'Block'}
        variant="danger"
        isLoading={areEventsLoading || (block.isPending && !isStaying)}
        isDisabled={isStaying}
        onPress={() => block.mutate(guestEventIds)}
      />
      {canLeaveEvents && (
        <Button
          label="Block and still go"
          variant="secondary"
          isLoading={isStaying}
          isDisabled={block.isPending}
          onPress={() => block.mutate([])}
        />
      )}
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Dialog>
  );
}
