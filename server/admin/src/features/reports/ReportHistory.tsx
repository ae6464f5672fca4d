import { IoShieldCheckmark } from 'react-icons/io5';
import { listMemberReports, type MemberSummary } from '../../api/generated';
import { usePagedQuery } from '../../api/usePagedQuery.ts';
import { PagedList } from '../../components/PagedList.tsx';
import { Section } from '../../components/Section.tsx';
import { ReportRow } from './ReportRow.tsx';

export function ReportHistory({ member, currentReportId }: { member: MemberSummary; currentReportId?: string }) {
  const { id, firstName } = member;
  const reports = usePagedQuery(['listMemberReports', id], (cursor) =>
    listMemberReports({ path: { id }, query: { cursor } }),
  );
  return (
    <Section title={`Reports about ${firstName}`}>
      <PagedList
        query={reports}
        emptyState={{
          icon: IoShieldCheckmark,
          title: 'No reports',
          message: 'Nobody has reported their profile, events or messages.',
        }}
        renderItem={(report) => <ReportRow report={report} isCurrent={report.id === currentReportId} />}
      />
    </Section>
  );
}
