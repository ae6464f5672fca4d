import { IoFlag, IoShieldCheckmark } from 'react-icons/io5';
import { listReports } from '../../api/generated';
import { usePagedQuery } from '../../api/usePagedQuery.ts';
import { ChoiceChips } from '../../components/ChoiceChips.tsx';
import { Page } from '../../components/Page.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { useFilter } from '../../lib/searchParams.ts';
import { MemberTags } from '../members/MemberIdentity.tsx';
import { ReportRow } from './ReportRow.tsx';
import { STATUS_LABELS } from './reportLabels.ts';

const EMPTY_QUEUE = {
  icon: IoShieldCheckmark,
  title: 'All caught up',
  message: 'New reports from members appear here.',
};
const EMPTY_HISTORY = { icon: IoFlag, title: 'Nothing here yet', message: 'Reports move here once they are reviewed.' };

export function ReportsPage() {
  const filter = useFilter(STATUS_LABELS, 'open');
  const status = filter.value;
  const reports = usePagedQuery(['listReports', status], (cursor) => listReports({ query: { status, cursor } }));
  return (
    <Page
      title="Reports"
      subtitle={status === 'open' ? 'Waiting for review, oldest first.' : 'Reviewed, newest first.'}
    >
      <ChoiceChips {...filter} />
      <PagedList
        query={reports}
        emptyState={status === 'open' ? EMPTY_QUEUE : EMPTY_HISTORY}
        renderItem={(report) => <ReportRow report={report} tags={<MemberTags member={report.reported} />} />}
      />
    </Page>
  );
}
