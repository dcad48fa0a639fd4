import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '../http/refusal';

const DEFAULT_MB_PER_HOUR = 30;

/** What each account has sent to be stored this hour. A process counts in its own memory, so a sync pays no query. */
export class Quota {
  private readonly counts: RateLimiterMemory;

  constructor(private readonly megabytes = DEFAULT_MB_PER_HOUR) {
    this.counts = new RateLimiterMemory({ points: megabytes * 2 ** 20, duration: 3600 });
  }

  /** Refuses once the hour's allowance is used up. */
  async check(accountId: string): Promise<void> {
    if ((await this.counts.get(accountId))?.remainingPoints === 0)
      throw new Refusal('too_much_stored', { values: { megabytes: this.megabytes } });
  }

  async spend(accountId: string, bytes: number): Promise<void> {
    await this.counts.penalty(accountId, bytes);
  }
}
