import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { listUpcomingMeetups, type MeetupSummary } from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';
import { createErrorResponse, mockApi } from '@test/api';
import { buildPage } from '@test/builders/page';
import { buildPlaceSummary } from '@test/builders/place';
import { NOW } from '@test/clock';
import { renderScreen } from '@test/renderScreen';
import { PagedList } from './PagedList';
import { SkeletonRows } from './Skeleton';
import { Text } from './Text';

function buildItem(id: string): MeetupSummary {
  const place = buildPlaceSummary();
  return { id, threadId: 'thread-1', status: 'scheduled', place, startsAt: NOW, partner: null, event: null };
}

function ListScreen() {
  const query = usePagedQuery({
    queryKey: ['listUpcomingMeetups'],
    fetchPage: (cursor) => listUpcomingMeetups({ query: { cursor } }),
  });
  return (
    <PagedList
      query={query}
      renderItem={({ id }) => <Text>{id}</Text>}
      skeleton={<SkeletonRows count={1} />}
      emptyState={<Text>Nothing yet</Text>}
    />
  );
}

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

it('shows the skeleton while the first page loads', async () => {
  await renderScreen(ListScreen);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the empty state for an empty list', async () => {
  mockApi('listUpcomingMeetups', buildPage([]));
  await renderScreen(ListScreen);
  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});

it('appends the next page when the end is in view', async () => {
  mockApi('listUpcomingMeetups', ({ query }) =>
    query.cursor === 'next' ? buildPage([buildItem('second')]) : buildPage([buildItem('first')], 'next'),
  );
  await renderScreen(ListScreen);
  expect(await screen.findByText('second')).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

it('offers a retry when the next page fails', async () => {
  mockApi('listUpcomingMeetups', ({ query }) =>
    query.cursor ? createErrorResponse('network_error') : buildPage([buildItem('first')], 'next'),
  );
  await renderScreen(ListScreen);
  expect(await screen.findByRole('button', { name: "Couldn't load more. Retry" })).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  mockApi('listUpcomingMeetups', createErrorResponse('service_unavailable'));
  const { user } = await renderScreen(ListScreen);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi('listUpcomingMeetups', buildPage([buildItem('first')]));
  await user.press(retryButton);
  expect(await screen.findByText('first')).toBeOnTheScreen();
});

it('loads the list when the connection returns', async () => {
  mockApi('listUpcomingMeetups', buildPage([buildItem('first')]));
  const { setOnline } = await renderScreen(ListScreen, { isOffline: true });
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  await setOnline(true);
  expect(await screen.findByText('first')).toBeOnTheScreen();
});

it('refetches on pull to refresh', async () => {
  mockApi('listUpcomingMeetups', buildPage([buildItem('first')]));
  await renderScreen(ListScreen);
  await screen.findByText('first');
  mockApi('listUpcomingMeetups', buildPage([buildItem('newer')]));
  pullToRefresh();
  expect(await screen.findByText('newer')).toBeOnTheScreen();
});

it('drops cached items when the server answers not_found', async () => {
  mockApi('listUpcomingMeetups', buildPage([buildItem('first')]));
  await renderScreen(ListScreen);
  await screen.findByText('first');
  mockApi('listUpcomingMeetups', createErrorResponse('not_found'));
  pullToRefresh();
  expect(await screen.findByText('Not available')).toBeOnTheScreen();
  expect(screen.queryByText('first')).not.toBeOnTheScreen();
});
