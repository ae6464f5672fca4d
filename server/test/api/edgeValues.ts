const NESTING_DEPTH = 1000;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const WRONG_TYPES: unknown[] = [
  ...[null, undefined, true, false, [], {}, [null], ['a', 'b'], { $gt: '' }, { toString: 1, length: 1e9 }],
  JSON.parse('{"__proto__":{"isAdmin":true}}'),
  JSON.parse('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
  JSON.parse(`${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`),
];

const TEXTS = [
  ...[
    '',
    '   ',
    'nul\0byte',
    'lone \ud800',
    '\udc00',
    '\u200b\u200b\u200b',
    '\u0301\u0301\u0301',
    '\ufdfa\ufdfa\ufdfa',
  ],
  ...['costs $1', '$now $$ $id', ':name ?', "'; --", '100%_', 'back\\', '\\u0000', '([*+', '{"a",}', '<b>{{a}}</b>'],
  ...['constructor', '__proto__', "o'neil+$1@example.com", "o'neil+tag@example.com", `${'a'.repeat(300)}@example.com`],
  ...[30, 80, 300, 1000].map((length) => '😀'.repeat(length)),
  'a'.repeat(40_000),
];

const NUMBERS = [0, -1, 1, 0.5, 2, 50, 90, -90, 180, -180, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324];

const DATES = ['0000-01-01', '1900-01-01', '2027-01-13', '2027-02-30', '2027-03-28', '2999-12-31', '9999-12-31'];
const TIMES = ['00:00', '03:30', '23:59', '24:00'];
const TIMESTAMPS = DATES.flatMap((date) =>
  ['00:00:00Z', '23:59:59.999999999999Z', '23:59:60Z', '12:00:00+23:59', '12:00:00-23:59'].map(
    (time) => `${date}T${time}`,
  ),
);

const BOUNDING_BOXES = [
  ...['-180,-90,180,90', '180,-90,-180,90', '179,89,-179,90', '0,0,0,0', '180,90,180,90', '-180,-90,-180,-90'],
  ...['0,0,5e-324,5e-324', '0,0,1e-200,1e-200', '1,2,0,1', 'NaN,0,1,Infinity', ',,,'],
];

/** Holds the fields of every kind of sort key. A schema ignores those that it does not declare. */
const SORT_KEY = { id: UNKNOWN_ID, time: '2027-01-13T08:00:00Z', validTo: '2027-01-13', lat: 0, lng: 0, sortKey: [0] };

export const CURSORS = [
  ...[null, 1, [], {}, UNKNOWN_ID, { ...SORT_KEY, sortKey: [] }],
  ...TIMESTAMPS.map((time) => ({ ...SORT_KEY, time, validTo: time.slice(0, 10) })),
  ...NUMBERS.map((value) => ({ ...SORT_KEY, lat: value, lng: value, sortKey: [value, value] })),
].map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

export const EDGE_VALUE_GROUPS = [WRONG_TYPES, TEXTS, NUMBERS, [...DATES, ...TIMES, ...TIMESTAMPS], BOUNDING_BOXES];
