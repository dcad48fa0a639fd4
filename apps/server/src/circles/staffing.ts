// A circle's teacher, cover and assistants are replaced here and nowhere else.
import type { Circle } from '@tasmee/contract';
import { assistants, circles, endedRights, supervisors, type Session } from '@tasmee/db';
import type { CircleAccess } from '@tasmee/rules';
import { and, eq, or, sql } from 'drizzle-orm';
import { endCirclesLinks } from '../chat/links';
import { lockCircles } from './rows';

export type Staff = Pick<Circle, 'teacherId' | 'cover' | 'assistantIds'>;

const NO_COVER = { coverTeacherId: null, coverUntil: null, coverEndsAt: null };

async function rememberEnd({ orm }: Session, circle: Circle, teacherId: string, access: CircleAccess, time: number) {
  await orm
    .insert(endedRights)
    .values({ facilityId: circle.facilityId, circleId: circle.id, teacherId, access, endedAt: new Date(time) })
    .onConflictDoUpdate({
      target: [endedRights.circleId, endedRights.teacherId, endedRights.access],
      set: { endedAt: sql`greatest(${endedRights.endedAt}, excluded.ended_at)` },
    });
}

/** Gives `circle` this staff in place of its own. */
export async function restaff(tx: Session, circle: Circle, staff: Staff, now: number): Promise<void> {
  const { teacherId, cover, assistantIds } = staff;
  const coverEndsAt = cover && new Date(cover.endsAt);
  await tx.orm
    .update(circles)
    .set({ teacherId, coverTeacherId: cover?.teacherId ?? null, coverUntil: cover?.until ?? null, coverEndsAt })
    .where(eq(circles.id, circle.id));
  await tx.orm.delete(assistants).where(eq(assistants.circleId, circle.id));
  const rows = assistantIds.map((id) => ({ facilityId: circle.facilityId, circleId: circle.id, teacherId: id }));
  if (rows.length > 0) await tx.orm.insert(assistants).values(rows);

  if (circle.teacherId && circle.teacherId !== teacherId) {
    await rememberEnd(tx, circle, circle.teacherId, 'teacher', now);
    await endCirclesLinks(tx, circle);
  }
  if (circle.cover && circle.cover !== cover)
    await rememberEnd(tx, circle, circle.cover.teacherId, 'cover', Math.min(now, Date.parse(circle.cover.endsAt)));
  for (const id of circle.assistantIds) if (!assistantIds.includes(id)) await rememberEnd(tx, circle, id, 'cover', now);
}

/** Takes a teacher off every circle at once: nothing that they saved before is taken afterwards. */
export async function dismiss(tx: Session, facilityId: string, id: string): Promise<void> {
  const here = eq(circles.facilityId, facilityId);
  const [taught, covered] = [eq(circles.teacherId, id), eq(circles.coverTeacherId, id)];
  await lockCircles(tx, and(here, or(taught, covered)));
  const lost = await tx.orm.update(circles).set({ teacherId: null }).where(and(here, taught)).returning();
  for (const circle of lost) await endCirclesLinks(tx, circle);
  await tx.orm.update(circles).set(NO_COVER).where(and(here, covered));
  for (const table of [assistants, supervisors, endedRights]) await tx.orm.delete(table).where(eq(table.teacherId, id));
}
