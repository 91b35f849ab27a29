import { add, type Duration } from 'date-fns';

export class FrozenClock {
  private now: Date;

  constructor(now: Date | string) {
    this.now = new Date(now);
  }

  getNow() {
    return new Date(this.now);
  }

  setNow(now: Date | string) {
    this.now = new Date(now);
  }

  /** Takes hours at most, because the length of a day depends on the machine's time zone. */
  advance(duration: Pick<Duration, 'hours' | 'minutes' | 'seconds'>) {
    this.now = add(this.now, duration);
  }
}
