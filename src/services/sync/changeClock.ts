import type { Clock } from '@dosseh/domain';

/** Issues the timestamps of changes. They increase and follow the server's time, whatever the device's clock does. */
export class ChangeClock implements Clock {
  private offsetMs = 0;
  private serverTime = 0;

  constructor(private readonly deviceClock: Clock) {}

  /** Returns the estimated time on the server. */
  getTime(): number {
    return Math.max(this.deviceClock.getTime() + this.offsetMs, this.serverTime);
  }

  getTimestampAfter(previousTimestamp: number): number {
    return Math.max(this.getTime(), previousTimestamp + 1);
  }

  /** Returns the server's offset from the device's clock, which is measured now unless `offsetMs` is given. */
  setServerTime(serverTime: number, offsetMs = serverTime - this.deviceClock.getTime()): number {
    this.serverTime = serverTime;
    this.offsetMs = offsetMs;
    return offsetMs;
  }
}
