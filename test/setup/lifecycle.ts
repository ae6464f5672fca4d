import { format } from 'node:util';
import { getCalendars } from 'expo-localization';
import { NOW, TIME_ZONE } from '../clock';

const consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]): void {
  consoleMessages.push(format(...values));
}

console.error = recordConsoleMessage;
console.warn = recordConsoleMessage;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW), doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ calendar: null, firstWeekday: null, timeZone: TIME_ZONE, uses24hourClock: true }]);
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n\n${messages.join('\n\n')}`);
});
