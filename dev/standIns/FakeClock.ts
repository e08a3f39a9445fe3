import type { Clock } from '@dosseh/domain';

/** Runs at normal speed from a time that can be moved. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  setTime(time: number): void {
    this.offsetMs = time - Date.now();
  }
}
