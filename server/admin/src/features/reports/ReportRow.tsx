import type { ReactNode } from 'react';
import type { ReportStatus, ReportSummary } from '../../api/generated';
import { ListRow } from '../../components/List.tsx';
import { Tag } from '../../components/Tag.tsx';
import { formatElapsedTime } from '../../lib/dates.ts';
import { joinDetails } from '../../lib/text.ts';
import { MemberAvatar } from '../members/MemberIdentity.tsx';
import { REASON_LABELS, STATUS_LABELS, STATUS_TONES, TARGET_LABELS } from './reportLabels.ts';

interface ReportRowProps {
  report: ReportSummary;
  tags?: ReactNode;
  isCurrent?: boolean;
}

export function ReportStatusTag({ status }: { status: ReportStatus }) {
  return <Tag label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

export function ReportRow({ report, tags, isCurrent }: ReportRowProps) {
  const { reported, reporter, details } = report;
  return (
    <ListRow
      path={isCurrent ? undefined : `/reports/${report.id}`}
      leading={<MemberAvatar member={reported} />}
      title={REASON_LABELS[report.reason]}
      tags={isCurrent ? <Tag label="This report" /> : tags}
      subtitle={joinDetails(
        `${TARGET_LABELS[report.targetType]} ${reported.firstName}, reported by ${reporter.firstName}`,
        details && `“${details}”`,
      )}
      trailing={
        <>
          {formatElapsedTime(report.createdAt)}
          <ReportStatusTag status={report.status} />
        </>
      }
    />
  );
}
