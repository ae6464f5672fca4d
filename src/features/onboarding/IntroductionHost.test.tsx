import { screen } from '@testing-library/react-native';
import { renderScreen } from '@test/renderScreen';
import { IntroductionHost } from './IntroductionHost';
import { useIntroductionStore } from './onboardingStores';

it('shows nothing to a returning member', async () => {
  await renderScreen(IntroductionHost);

  expect(screen.queryByRole('heading')).toBeNull();
});

it("ends with the server's coin amounts", async () => {
  useIntroductionStore.setState({ isPending: true });
  const costs = { unlock_chat: 12, join_event: 5, create_event: 15 };
  const { user } = await renderScreen(IntroductionHost, { rules: { costs } });

  await user.press(screen.getByRole('button', { name: 'Next' }));
  await user.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.getByText(/Unlocking a chat costs 12 coins/)).toBeVisible();
  expect(screen.getByRole('button', { name: "Let's go" })).toBeVisible();
});

it('stays closed after a skip and a restart', async () => {
  useIntroductionStore.setState({ isPending: true });
  const { user, unmount } = await renderScreen(IntroductionHost);
  await user.press(screen.getByRole('button', { name: 'Skip' }));

  await unmount();
  await renderScreen(IntroductionHost);

  expect(screen.queryByRole('heading')).toBeNull();
});
