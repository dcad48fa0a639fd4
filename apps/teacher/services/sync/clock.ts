import { daysBetween, LIMITS, stampAt, stampDay, type Day, type Stamp } from '@tasmee/rules';
import type { KeyValues } from '../store/key-values';
import { watched } from '../watched';

export interface DeviceClock {
  now: () => number;
  /** Minutes east of UTC. The device's own time zone by default. */
  utcOffset?: number;
}

/** What the teacher said when asked for the date, and how far that moved the clock. */
interface Told {
  day: Day;
  shift: number;
}

/** Less than this is the network's noise, and not worth a write. */
const TOLERANCE_MS = 1000;
const DAY_MS = 86_400_000;

/** The phone's clock, corrected by the server's last known time. */
export class Clock {
  /** Rises whenever the clock is corrected. */
  readonly revision = watched(0);

  constructor(
    private readonly values: KeyValues,
    readonly device: DeviceClock,
  ) {}

  correct(deviceTime: number): number {
    return deviceTime + (this.values.get<number>('clockError') ?? 0) + (this.told()?.shift ?? 0);
  }

  now(): number {
    return this.correct(this.device.now());
  }

  stamp(time: number): Stamp {
    return stampAt(time, this.device.utcOffset);
  }

  today(): Day {
    return this.dayAt(this.now());
  }

  /** Today is no earlier than the day of the last contact with the server. */
  earliestToday(): Day {
    return this.dayAt(this.lastServerTime());
  }

  /** The clock was set back, or was put right after the teacher had told the date. Nothing may be filed by it. */
  isInDoubt(): boolean {
    const told = this.told();
    const hasCaughtUp = !!told && told.shift >= DAY_MS && this.dayAt(this.now() - told.shift) >= told.day;
    return hasCaughtUp || this.now() < this.lastServerTime() - LIMITS.clockAheadMs;
  }

  /** Takes the teacher's word for the date, until the server next answers. */
  async setToday(day: Day): Promise<void> {
    const untold = this.now() - (this.told()?.shift ?? 0);
    const shift = Math.max(daysBetween(this.dayAt(untold), day) * DAY_MS, this.lastServerTime() - untold);
    await this.values.set('toldDate', { day, shift } satisfies Told);
    this.revision.set(this.revision.get() + 1);
  }

  /** Makes a call, and learns the time from its reply. */
  async setBy<Reply extends { serverTime: string }>(call: () => Promise<Reply>): Promise<Reply> {
    const sent = this.device.now();
    const reply = await call();
    const received = this.device.now();
    const serverTime = Date.parse(reply.serverTime);
    const isOff = serverTime < this.correct(sent) - TOLERANCE_MS || serverTime > this.correct(received) + TOLERANCE_MS;
    if (Number.isNaN(serverTime)) return reply;
    if (isOff || this.told() || Math.abs(serverTime - this.lastServerTime()) > LIMITS.clockAheadMs) {
      // The reply may be old by now, which errs towards the past: the server refuses only stamps that are ahead.
      const error = (isOff || this.told()) && { clockError: serverTime - received, toldDate: undefined };
      await this.values.setAll({ ...error, lastServerTime: serverTime });
      if (error) this.revision.set(this.revision.get() + 1);
    }
    return reply;
  }

  private told = () => this.values.get<Told>('toldDate');
  private lastServerTime = () => this.values.get<number>('lastServerTime') ?? 0;
  private dayAt = (time: number) => stampDay(this.stamp(time));
}
