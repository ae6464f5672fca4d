import { useEffect } from 'react';
import type { OperationId } from '@/api/queryClient';
import { useSocketInvalidation } from '@/api/useSocketInvalidation';
import { LIKE_OPERATIONS } from './likeQueries';
import { MatchPrompt } from './MatchPrompt';
import { closeMatchPrompt, usePromptedMatch } from './matchPromptStore';

const MATCH_OPERATIONS: OperationId[] = [...LIKE_OPERATIONS, 'listInvitableMatches', 'listActivities'];

/** Keeps likes and matches current, and shows the prompt for a match that the member's own like has just made. */
export function LikeSync() {
  const match = usePromptedMatch();
  useSocketInvalidation('like:new', LIKE_OPERATIONS);
  useSocketInvalidation('like:update', LIKE_OPERATIONS);
  useSocketInvalidation('match:new', MATCH_OPERATIONS);
  useSocketInvalidation('match:update', MATCH_OPERATIONS);
  useSocketInvalidation('chat:locked', MATCH_OPERATIONS);
  // A prompt that is open when the session ends must not reach the next member.
  useEffect(() => closeMatchPrompt, []);

  return match && <MatchPrompt match={match} onClose={closeMatchPrompt} />;
}
