import type { Facility, Teacher } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import type { Request } from 'express';
import type { Services } from '../services';
import { readAccessToken } from './access-tokens';

/** Both are as the API shows them: push token and language are this sign-in's, and the invite code an admin's alone. */
export interface Caller {
  signInId: string;
  teacher: Teacher;
  facility: Facility | null;
}

export interface Member extends Caller {
  facility: Facility;
}

export const isMember = (caller: Caller): caller is Member => caller.facility !== null;

/** Selects a `Facility`, invite code included, from `facilities` aliased `f`. */
export const FACILITY_JSON = `json_build_object('id', f.id, 'name', f.name, 'type', f.type,
  'inviteCode', f.invite_code, 'gradingMode', f.grading_mode, 'mistakePenalty', f.mistake_hundredths / 100.0,
  'hesitationPenalty', f.hesitation_hundredths / 100.0, 'studyDays', f.study_days, 'holidays', f.holidays,
  'hijriOffset', f.hijri_offset, 'levelsFollow', f.levels_follow, 'sameGenderTeaching', f.same_gender_teaching,
  'juzOrder', f.juz_order, 'reviewGradePages', f.review_grade_pages)`;

const CALLER = `
  select s.id as "signInId",
    json_build_object('id', t.id, 'facilityId', t.facility_id, 'email', t.email, 'name', t.name, 'gender', t.gender,
      'isAdmin', t.is_admin, 'pushToken', s.push_token, 'locale', coalesce(s.locale, t.locale)) as teacher,
    case when f.id is not null then ${FACILITY_JSON} end as facility
  from sign_ins s
  join teachers t on t.id = s.teacher_id
  left join facilities f on f.id = t.facility_id
  where s.id = $1`;

export async function readCaller(session: Session, signInId: string): Promise<Caller | null> {
  const [caller] = await session.query<Caller>(CALLER, [signInId]);
  if (caller?.facility && !caller.teacher.isAdmin) delete caller.facility.inviteCode;
  return caller ?? null;
}

export const bearerToken = (request: Request): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export async function identifyCaller(services: Services, accessToken: string | undefined): Promise<Caller | null> {
  const signInId = accessToken && (await readAccessToken(services, accessToken));
  return signInId ? readCaller(services.database, signInId) : null;
}
