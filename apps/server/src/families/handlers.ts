import type { Facility } from '@tasmee/contract';
import type { Session } from '@tasmee/db';
import {
  addDays,
  BEFORE_ALL_DAYS,
  cancelledDays,
  daysBetween,
  discountCancelled,
  finishDate,
  periodEnding,
  scheduleOf,
  standingOf,
  tallyOf,
  utcDay,
  type Day,
  type Period,
  type StudentDay,
} from '@tasmee/rules';
import { reachCircle } from '../access/reach';
import { FACILITY_JSON } from '../accounts/caller';
import { holderOf, type LinkMember } from '../chat/members';
import type { Handlers } from '../http/handlers';
import { readCircleStates } from '../records/circle-states';
import { DAY_JSON } from '../records/histories';
import { dayEntryOf } from '../records/replies';
import { readActiveRows, readPupil } from '../students/read';
import { shownDay, shownStanding } from './progress';

const SHOWN_DAYS = 30;
const LONGEST_MONTH = 31;

const CIRCLE = `
  select ${FACILITY_JSON} as facility, c.weekdays from circles c join facilities f on f.id = c.facility_id
  where c.id = $1`;

const DAYS = `
  select s.id, to_json(array(select ${DAY_JSON} from student_days d
    where facility_id = $1 and student_id = s.id and date between $3 and $4 order by date)) as days
  from unnest($2::uuid[]) as s (id)`;

const readDays = (tx: Session, facilityId: string, ids: string[], { from, to }: Period) =>
  tx.query<{ id: string; days: StudentDay[] }>(DAYS, [facilityId, ids, from, to]);

const readCancelled = async (tx: Session, circleId: string, since: Day) =>
  cancelledDays((await readCircleStates(tx, [circleId], since)).get(circleId)!);

/** Only the reader knows their time zone, but their clock may be wrong. */
const todayOf = (claimed: Day | undefined, now: number) =>
  claimed && Math.abs(daysBetween(claimed, utcDay(now))) <= 1 ? claimed : utcDay(now);

async function readSetting(tx: Session, { circleId }: LinkMember, since: Day) {
  const { facility, weekdays } = (await tx.query<{ facility: Facility; weekdays: number[] }>(CIRCLE, [circleId]))[0]!;
  const cancelled = await readCancelled(tx, circleId, since);
  return { facility, cancelled, schedule: scheduleOf({ weekdays }, facility, cancelled) };
}

export const familyHandlers = {
  async readProgress({ database, request, query, reader: { locale }, now }) {
    const holder = await holderOf(database, request);
    const today = todayOf(query.date, now());
    const shown = periodEnding(today, SHOWN_DAYS);
    return database.transaction(
      async (tx) => {
        const { facility, cancelled, schedule } = await readSetting(tx, holder, shown.from);
        const { state, course } = await readPupil(tx, facility, holder.senderId);
        const tally = tallyOf(state);
        const standing = standingOf(tally, course);
        const { gradingMode } = facility;

        async function daysIn(period: Period) {
          const [{ days = [] } = {}] = await readDays(tx, facility.id, [holder.senderId], period);
          // Nobody missed a lesson that was cancelled.
          return discountCancelled(days, cancelled)
            .flatMap((day) => shownDay(day, tally, { locale, gradingMode }))
            .filter(({ date, status }) => status !== 'excused' || !cancelled.includes(date))
            .reverse();
        }

        const days = await daysIn(shown);
        const wasHeard = ({ heard }: (typeof days)[number]) => heard.length > 0;
        const earlier = { from: BEFORE_ALL_DAYS, to: addDays(shown.from, -1) };
        const position = shownStanding(tally, standing, course, locale);
        const isMoving = position.stage === 'learning' || position.stage === 'round';
        return {
          ...position,
          ...{ gradingMode, today, days },
          name: state.profile.name,
          gender: state.profile.gender,
          circleName: holder.circleName,
          facilityName: facility.name,
          finishDate: isMoving ? finishDate(standing.daysLeft, schedule, state.days, today) : null,
          lastHeard: days.find(wasHeard) ?? (await daysIn(earlier)).find(wasHeard) ?? null,
        };
      },
      { snapshot: true },
    );
  },

  async readCircleMonth(call) {
    const { database, caller, params, query } = call;
    await reachCircle(database, call, params.id, 'hear');
    const period = periodEnding(query.to, LONGEST_MONTH);
    const ids = (await readActiveRows(database, caller.facility.id, params.id)).map(({ id }) => id);
    const students = await readDays(database, caller.facility.id, ids, period);
    return {
      cancelled: await readCancelled(database, params.id, period.from),
      students: students.map(({ id, days }) => ({ id, days: days.map(dayEntryOf) })),
    };
  },
} satisfies Handlers;
