import { screen } from '@testing-library/react-native';
import type { EndedMatch } from '@/api/generated';
import { mockApi } from '@test/api';
import { buildPage } from '@test/builders/page';
import { buildPlaceSummary } from '@test/builders/place';
import { renderScreen } from '@test/renderScreen';
import { EndedMatchesScreen } from './EndedMatchesScreen';

const MATCH: EndedMatch = {
  id: 'match-1',
  place: buildPlaceSummary({ name: 'Café Aalto' }),
  createdAt: '2027-01-02T10:00:00Z',
  endedAt: '2027-01-06T10:00:00Z',
  isBlocked: false,
};
const TARGET = { targetType: 'match', targetId: 'match-1' };

function renderMatches(matches = [MATCH]) {
  mockApi('listEndedMatches', buildPage(matches));
  return renderScreen(EndedMatchesScreen);
}

it('shows an empty state without ended matches', async () => {
  await renderMatches([]);

  expect(await screen.findByText('No ended matches')).toBeOnTheScreen();
});

it("reports by the match's id", async () => {
  const { user, onNavigate } = await renderMatches();

  await user.press(await screen.findByRole('button', { name: 'Report Match at Café Aalto' }));

  expect(onNavigate).toHaveBeenCalledWith('Report', { ...TARGET, isBlocked: false });
});

it("blocks by the match's id", async () => {
  const requests = mockApi('createBlock');
  const { user } = await renderMatches();

  await user.press(await screen.findByRole('button', { name: 'Block Match at Café Aalto' }));
  await user.press(screen.getByLabelText('Block'));

  await screen.findByText('You blocked this person');
  expect(requests).toMatchObject([{ body: TARGET }]);
});

it('marks a match whose partner is already blocked', async () => {
  await renderMatches([{ ...MATCH, isBlocked: true }]);

  expect(await screen.findByRole('button', { name: 'Blocked Match at Café Aalto' })).toBeDisabled();
});
