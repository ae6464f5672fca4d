import { formatTimeZone, getDeviceTimeZone } from '@/lib/dates';
import { Hint } from '../Hint';

/** Names the zone of a form's times, unless it is the phone's. */
export function TimeZoneHint({ timeZone }: { timeZone: string }) {
  if (timeZone === getDeviceTimeZone()) return null;
  return <Hint icon="globe-outline" text={`Times are in ${formatTimeZone(timeZone)}.`} />;
}
