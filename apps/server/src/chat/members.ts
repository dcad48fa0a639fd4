import type { ChatMessage, FamilyMember } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import type { Request } from 'express';
import { bearerToken, type Caller } from '../accounts/caller';
import { digestOf } from '../accounts/secrets';
import { Refusal } from '../http/refusal';
import { LIVE_LINKS } from './links';

/** A teacher or a family's link, as the chat knows them. */
export interface ChatMember {
  /** The sign-in's or the link's id. Access ends with that row. */
  key: string;
  facilityId: string | null;
  senderId: string;
  role: ChatMessage['senderRole'];
}

export const teacherAsMember = ({ signInId, teacher }: Caller): ChatMember => ({
  key: signInId,
  facilityId: teacher.facilityId,
  senderId: teacher.id,
  role: 'teacher',
});

export interface LinkMember extends ChatMember {
  facilityId: string;
  role: FamilyMember;
  studentName: string;
  circleId: string;
  circleName: string;
}

/** The holder of a link's token. Any use of a link counts as opening it. */
export async function openLink(session: Session, token: string | undefined): Promise<LinkMember | null> {
  if (!token) return null;
  const [holder] = await session.query<LinkMember>(
    `with opened as (update member_links set opened_at = now() where token_hash = $1 and opened_at is null)
     select l.id as key, l.facility_id as "facilityId", s.id as "senderId", l.member as role,
       s.name as "studentName", c.id as "circleId", c.name as "circleName"
     from ${LIVE_LINKS} where l.token_hash = $1`,
    [digestOf(token)],
  );
  return holder ?? null;
}

export async function holderOf(session: Session, request: Request): Promise<LinkMember> {
  const holder = await openLink(session, bearerToken(request));
  if (!holder) throw new Refusal('unauthorized');
  return holder;
}

/** A member's place in a conversation or, with none named, in the facility's chat at all. */
export interface Seat {
  key: string;
  conversationId: string | null;
}

const HELD = `
  select exists (
      select from sign_ins i join teachers t on t.id = i.teacher_id
      where i.id = seat.key and t.facility_id is not distinct from $1 and (seat.conversation is null or exists (
        select from circles c
        where c.facility_id = $1 and c.teacher_id = t.id and not c.closed and c.id = coalesce(
          (select circle_id from students where id = seat.conversation and facility_id = $1 and status = 'active'),
          seat.conversation)))
    ) or exists (
      select from ${LIVE_LINKS}
      where l.id = seat.key and (seat.conversation is null or seat.conversation = s.circle_id
        or (seat.conversation = s.id and l.member = 'parent'))
    ) as held
  from unnest($2::uuid[], $3::uuid[]) with ordinality as seat (key, conversation, place) order by place`;

/** Whether each seat is still its member's. Every join, message and delivery asks this. */
export async function seatsHeld(session: Session, facilityId: string | null, seats: Seat[]): Promise<boolean[]> {
  const columns = [seats.map(({ key }) => key), seats.map(({ conversationId }) => conversationId)];
  return (await session.query<{ held: boolean }>(HELD, [facilityId, ...columns])).map(({ held }) => held);
}
