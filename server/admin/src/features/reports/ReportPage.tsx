import { Grid, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { getReport, type ReportDetail } from '../../api/generated';
import { Page } from '../../components/Page.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { SectionCard } from '../../components/Section.tsx';
import { UserText } from '../../components/UserText.tsx';
import { formatDateTime } from '../../lib/dates.ts';
import { joinDetails } from '../../lib/text.ts';
import { MemberIdentity } from '../members/MemberIdentity.tsx';
import { SuspensionButton } from '../members/SuspensionButton.tsx';
import { CloseReportButton } from './CloseReportButton.tsx';
import { ReportHistory } from './ReportHistory.tsx';
import { ReportStatusTag } from './ReportRow.tsx';
import { Snapshot } from './Snapshot.tsx';
import { REASON_LABELS, TARGET_LABELS } from './reportLabels.ts';

function ReportContent({ report }: { report: ReportDetail }) {
  const { id, reported, reporter, status } = report;
  return (
    <Page
      parent={{ label: 'Reports', path: '/reports' }}
      title={REASON_LABELS[report.reason]}
      tags={<ReportStatusTag status={status} />}
      subtitle={joinDetails(
        `${TARGET_LABELS[report.targetType]} ${reported.firstName}`,
        `Reported ${formatDateTime(report.createdAt)}`,
      )}
      actions={
        <>
          {status === 'open' && <CloseReportButton reportId={id} status="dismissed" />}
          {status === 'open' && <CloseReportButton reportId={id} status="actioned" />}
          <SuspensionButton member={reported} reportId={id} />
        </>
      }
    >
      <Grid mb="xs">
        <Grid.Col span={{ base: 12, lg: 7.5 }}>
          <Snapshot report={report} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4.5 }}>
          <Stack>
            <SectionCard title="Reported member">
              <MemberIdentity member={reported} />
            </SectionCard>
            <SectionCard title="Reported by">
              <MemberIdentity member={reporter} />
              {report.details ? (
                <UserText>{`“${report.details}”`}</UserText>
              ) : (
                <Text c="dimmed">They added no details.</Text>
              )}
            </SectionCard>
          </Stack>
        </Grid.Col>
      </Grid>
      <ReportHistory member={reported} currentReportId={id} />
    </Page>
  );
}

export function ReportPage() {
  const { id = '' } = useParams();
  const query = useQuery({ queryKey: ['getReport', id], queryFn: () => getReport({ path: { id } }) });
  return <QueryView query={query}>{(report) => <ReportContent key={id} report={report} />}</QueryView>;
}
