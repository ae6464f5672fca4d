import { useRules } from '@/api/rulesQuery';
import { countCharacters } from '@/lib/text';
import { saveDraft, useDraft } from '../draftStore';
import { enqueueMessage } from '../outbox/outboxStore';
import { useTypingSignal } from '../typing';

const COUNTER_REMAINING_CHARACTERS = 100;

/** A draft that is too long is kept whole, so that a paste loses nothing, and cannot be sent. */
export function useComposer(threadId: string) {
  const maxLength = useRules().limits.messageMaxLength;
  const draft = useDraft(threadId);
  const signalTyping = useTypingSignal(threadId);
  const characterCount = countCharacters(draft);
  const isTooLong = characterCount > maxLength;

  return {
    draft,
    isTooLong,
    canSend: characterCount > 0 && !isTooLong,
    counter: maxLength - characterCount <= COUNTER_REMAINING_CHARACTERS ? `${characterCount}/${maxLength}` : undefined,
    changeDraft: (text: string) => {
      saveDraft(threadId, text);
      if (text) signalTyping();
    },
    sendDraft: () => {
      enqueueMessage(threadId, draft.trim());
      saveDraft(threadId, '');
      signalTyping.cancel();
    },
  };
}
