import type { Clock } from '../src/common/clock.js';

/** A clock that keeps running from the instant it was last set to. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setNow(now: Date): void {
    this.offsetMs = now.getTime() - Date.now();
  }
}
