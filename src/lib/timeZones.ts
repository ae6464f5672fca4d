/** A date (`YYYY-MM-DD`) and time (`HH:mm`) as the clocks of one time zone show them. */
export interface LocalDateTime {
  date: string;
  time: string;
}

/** A `Date`, an ISO 8601 timestamp or epoch milliseconds. */
export type Instant = Date | string | number;

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

// Uses only numeric `format` output: @date-fns/tz needs the `longOffset` zone name, which Hermes lacks.
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatterByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

export function getLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const [day, month, year, hour, minute] = getFormatter(timeZone).format(new Date(instant)).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** `YYYY-MM-DDTHH:mm`. */
export function joinDateTime({ date, time }: LocalDateTime): string {
  return `${date}T${time}`;
}

export function splitDateTime(value: string): LocalDateTime {
  const [date = '', time = ''] = value.split('T');
  return { date, time };
}

function parseAsUtc(localDateTime: LocalDateTime): number {
  return Date.parse(`${joinDateTime(localDateTime)}:00Z`);
}

/** Returns the instant at which the clocks of `timeZone` show `localDateTime`. */
export function parseLocalDateTime(localDateTime: LocalDateTime, timeZone: string): Date {
  const getOffsetMs = (instant: number) => parseAsUtc(getLocalDateTime(instant, timeZone)) - instant;
  const utcTime = parseAsUtc(localDateTime);
  // The offset is read twice, because the first estimate can lie across a daylight-saving change.
  const estimate = utcTime - getOffsetMs(utcTime);
  return new Date(utcTime - getOffsetMs(estimate));
}
