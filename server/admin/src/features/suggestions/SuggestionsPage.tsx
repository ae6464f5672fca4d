import { IoBulb } from 'react-icons/io5';
import { listPlaceSuggestions, type SuggestionStatus } from '../../api/generated';
import { usePagedQuery } from '../../api/usePagedQuery.ts';
import { ChoiceChips } from '../../components/ChoiceChips.tsx';
import { Page } from '../../components/Page.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { useFilter } from '../../lib/searchParams.ts';
import { SuggestionRow } from './SuggestionRow.tsx';

const STATUS_LABELS: Record<SuggestionStatus, string> = {
  pending: 'Waiting',
  approved: 'Approved',
  rejected: 'Rejected',
};
const EMPTY_QUEUE = { icon: IoBulb, title: 'All caught up', message: 'Places that members suggest appear here.' };
const EMPTY_HISTORY = {
  icon: IoBulb,
  title: 'Nothing here yet',
  message: 'Suggestions move here once they are reviewed.',
};

export function SuggestionsPage() {
  const filter = useFilter(STATUS_LABELS, 'pending');
  const status = filter.value;
  const suggestions = usePagedQuery(['listPlaceSuggestions', status], (cursor) =>
    listPlaceSuggestions({ query: { status, cursor } }),
  );
  return (
    <Page title="Suggestions" subtitle="Places that members would like on the map, oldest first.">
      <ChoiceChips {...filter} />
      <PagedList
        query={suggestions}
        emptyState={status === 'pending' ? EMPTY_QUEUE : EMPTY_HISTORY}
        renderItem={(suggestion) => <SuggestionRow suggestion={suggestion} />}
      />
    </Page>
  );
}
