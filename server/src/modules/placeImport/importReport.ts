import { placeCategorySchema } from '../places/place.schemas.ts';
import type { ProgressListener } from './osmReader.ts';
import type { ImportSummary } from './placeImport.service.ts';

const PROGRESS_STEP_PERCENT = 25;
const LABEL_WIDTH = 24;
const COUNT_WIDTH = 9;

/** Writes a line whenever a stage reaches another step, which suits both a terminal and a log file. */
export function createProgressPrinter(writeLine: (line: string) => void): ProgressListener {
  let previousLine = '';
  return (stage, completedCount, totalCount) => {
    const stepCount = Math.floor((100 * completedCount) / totalCount / PROGRESS_STEP_PERCENT);
    const line = `${stage}: ${stepCount * PROGRESS_STEP_PERCENT}%`;
    if (line !== previousLine) writeLine(line);
    previousLine = line;
  };
}

function formatCount(label: string, count = 0): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${String(count).padStart(COUNT_WIDTH)}`;
}

export function formatImportSummary(summary: ImportSummary): string {
  const { createdCount, updatedCount, unchangedCount, categoryCounts, skipCounts } = summary;
  return [
    `Places: ${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged`,
    ...placeCategorySchema.options.map((category) => formatCount(category, categoryCounts[category])),
    'Skipped objects:',
    formatCount('no matching category', skipCounts.noCategory),
    formatCount('no valid name', skipCounts.noName),
    formatCount('access=private or no', skipCounts.noAccess),
    formatCount('no coordinates', skipCounts.noCoordinates),
    formatCount('duplicate id', skipCounts.duplicate),
  ].join('\n');
}
