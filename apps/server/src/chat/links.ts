import type { Session } from '@tasmee/db';
import { announceRights } from '../access/rights';

/** The links that work, as `l`, with their students `s` and circles `c`. */
export const LIVE_LINKS = `member_links l
  join students s on s.id = l.student_id and s.status = 'active' and l.token_hash is not null
  join circles c on c.id = s.circle_id and c.teacher_id = l.maker_id`;

/** Ends links for good. Their rows stay, to tell the teacher which families need a new one. */
export const END_LINKS = 'update member_links set token_hash = null, maker_id = null, push_token = null';

async function endLinks(tx: Session, facilityId: string, whose: string, param: string | string[]) {
  const ended = await tx.query(
    `${END_LINKS} where facility_id = $1 and token_hash is not null and ${whose} returning id`,
    [facilityId, param],
  );
  if (ended.length > 0) await announceRights(tx, facilityId);
}

export const endStudentsLinks = (tx: Session, facilityId: string, studentIds: string[]): Promise<void> =>
  endLinks(tx, facilityId, 'student_id = any($2::uuid[])', studentIds);

/** For a circle that has left its teacher, who may have kept a copy of each. */
export const endCirclesLinks = (tx: Session, { id, facilityId }: { id: string; facilityId: string }): Promise<void> =>
  endLinks(tx, facilityId, 'student_id in (select id from students where facility_id = $1 and circle_id = $2)', id);
