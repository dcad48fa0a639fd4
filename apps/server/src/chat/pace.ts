import { setTimeout as sleep } from 'node:timers/promises';

/** Frames that pass at once, and the gap that is kept between those that follow. */
export const BURST = 100;
const GAP_MS = 200;

/** Slows each sender's flood, across all their sockets, and drops nothing. */
export class Pace {
  /** When each sender's frames so far would have ended, had all of them kept the gap. */
  private readonly clearAt = new Map<string, number>();

  async turn(senderId: string): Promise<void> {
    const now = performance.now();
    const clearAt = Math.max(now, this.clearAt.get(senderId) ?? now) + GAP_MS;
    this.clearAt.set(senderId, clearAt);
    const wait = clearAt - now - BURST * GAP_MS;
    if (wait > 0) await sleep(wait, undefined, { ref: false });
  }

  forgetIdle(): void {
    for (const [senderId, clearAt] of this.clearAt) if (clearAt < performance.now()) this.clearAt.delete(senderId);
  }
}
