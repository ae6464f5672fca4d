import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import type { Match } from '@/api/generated';
import { buildMatch, buildSharedPlan } from '@test/builders/like';
import { renderScreen } from '@test/renderScreen';
import { LikeSync } from './LikeSync';
import { showMatchPrompt } from './matchPromptStore';

function renderPrompt(match: Partial<Match> = {}) {
  showMatchPrompt(buildMatch(match));
  return renderScreen(LikeSync);
}

it.each<[string, Partial<Match>]>([
  ["as friends, and you're both going to Café Regatta tomorrow.", { sharedPlan: buildSharedPlan() }],
  ["as friends, and you're both going to Café Regatta.", { sharedPlan: buildSharedPlan({ isSameDay: false }) }],
  ['as friends at Café Regatta.', {}],
  ['for a date.', { intent: 'dating', place: null }],
])('shows "matched %s"', async (expectedEnding, match) => {
  await renderPrompt(match);

  expect(screen.getByText(`You and Aino matched ${expectedEnding}`)).toBeOnTheScreen();
});

it('plays the success haptic', async () => {
  const playHaptic = jest.spyOn(Haptics, 'notificationAsync');

  await renderPrompt();

  expect(playHaptic).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

it('opens the chat with the proposal form from "Plan meetup"', async () => {
  const { user, onNavigate } = await renderPrompt();

  await user.press(screen.getByRole('button', { name: 'Plan meetup' }));

  expect(onNavigate).toHaveBeenCalledWith('Chat', { threadId: 'match-1', shouldPropose: true });
});

it.each(['Plan meetup', 'Keep exploring'])('closes on "%s"', async (name) => {
  const { user } = await renderPrompt();

  await user.press(screen.getByRole('button', { name }));

  expect(screen.queryByRole('heading', { name: 'Same spot!' })).toBeNull();
});

it('does not outlast the session', async () => {
  const { unmount } = await renderPrompt();

  await unmount();
  await renderScreen(LikeSync);

  expect(screen.queryByRole('heading', { name: 'Same spot!' })).toBeNull();
});
