import { create } from 'zustand';
import type { Match } from '@/api/generated';

/** Outside any screen, since the card whose like made the match leaves the Interested list at once. */
export const usePromptedMatch = create<Match | null>(() => null);

export function showMatchPrompt(match: Match): void {
  usePromptedMatch.setState(match, true);
}

export function closeMatchPrompt(): void {
  usePromptedMatch.setState(null, true);
}
