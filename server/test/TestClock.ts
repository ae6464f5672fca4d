import { add, type Duration } from 'date-fns';
import type { Clock } from '../src/lib/clock.ts';

/** A Wednesday, 10:00 in Helsinki. */
export const INITIAL_TEST_TIME = '2027-01-13T08:00:00Z';

/** A clock that moves only when a test moves it. */
export class TestClock implements Clock {
  private time = new Date(INITIAL_TEST_TIME);

  now(): Date {
    return new Date(this.time);
  }

  getTimeAfter(duration: Duration): Date {
    return add(this.time, duration);
  }

  setTime(time: Date | string): void {
    this.time = new Date(time);
  }

  advanceBy(duration: Duration): void {
    this.time = this.getTimeAfter(duration);
  }
}
