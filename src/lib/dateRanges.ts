import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Every `YYYY-MM-DD` date from `firstDate` to `lastDate`, inclusive. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const days = eachDayOfInterval({ start: parseISO(firstDate), end: parseISO(lastDate) });
  return days.map((day) => formatISO(day, { representation: 'date' }));
}
