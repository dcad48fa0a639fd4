import { stampAt, stampDay, type Day, type Stamp } from '@tasmee/rules';
import type { KeyValues } from '../store/key-values';

export interface DeviceClock {
  now: () => number;
  /** Minutes east of UTC. The device's own time zone by default. */
  utcOffset?: number;
}

/** Less than this is the network's noise, and not worth a write. */
const TOLERANCE_MS = 1000;

/** The phone's clock, corrected by the server's last known time. */
export class Clock {
  constructor(
    private readonly values: KeyValues,
    readonly device: DeviceClock,
  ) {}

  correct(deviceTime: number): number {
    return deviceTime + (this.values.get<number>('clockError') ?? 0);
  }

  now(): number {
    return this.correct(this.device.now());
  }

  stamp(time: number): Stamp {
    return stampAt(time, this.device.utcOffset);
  }

  today(): Day {
    return stampDay(this.stamp(this.now()));
  }

  /** Makes a call, and learns the time from its reply. */
  async setBy<Reply extends { serverTime: string }>(call: () => Promise<Reply>): Promise<Reply> {
    const sent = this.device.now();
    const reply = await call();
    const received = this.device.now();
    const serverTime = Date.parse(reply.serverTime);
    if (serverTime < this.correct(sent) - TOLERANCE_MS || serverTime > this.correct(received) + TOLERANCE_MS) {
      // The reply may be old by now, which errs towards the past: the server refuses only stamps that are ahead.
      await this.values.set('clockError', serverTime - received);
    }
    return reply;
  }
}
