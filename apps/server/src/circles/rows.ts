import { circles, type Session } from '@tasmee/db';
import { asc, type SQL } from 'drizzle-orm';

/** Run before changing several circles. A sync locks them in the same order, so the two cannot deadlock. */
export const lockCircles = ({ orm }: Session, which: SQL | undefined) =>
  orm.select({ id: circles.id }).from(circles).where(which).orderBy(asc(circles.id)).for('no key update');
