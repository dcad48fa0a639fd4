import { DETAIL_FIELDS } from '@tasmee/rules';
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { DAY } from '../sync/time';
import { slotOf } from './ledger';

const timeOf = (stamp) => Date.parse(stamp);

/** What must come through as it was entered. The rules may move a range, and weigh it. */
const KEPT = ['status', 'note', 'mistakes', 'hesitations', 'marks', 'repeat', 'deleted', 'praise', 'reason', 'on'];

function isVersion({ change, stamps }, record) {
  if (!record || !stamps.includes(record.editedAt)) return false;
  const keys = change.type === 'mark' && change.deleted ? ['deleted'] : KEPT;
  const sameAmount =
    record.weighed || !change.achievedPages || Math.abs(record.achievedPages - change.achievedPages) < 0.01;
  return sameAmount && keys.every((key) => change[key] === undefined || isDeepStrictEqual(record[key], change[key]));
}

/** Every record that the server holds, by slot. */
function recordsIn({ students, circles }) {
  const ofStudents = students.flatMap(({ profile, days }) =>
    days.flatMap(({ date, mark, clearedMark, recitation, reviews }) =>
      [
        mark && { type: 'mark', ...mark, deleted: false },
        clearedMark && { type: 'mark', ...clearedMark, deleted: true },
        recitation && { type: 'recitation', ...recitation },
        ...reviews.map((review) => ({ type: 'review', ...review })),
      ].flatMap((record) => (record ? { ...record, studentId: profile.id, date } : [])),
    ),
  );
  const ofCircles = Object.entries(circles).flatMap(([circleId, { cancellations, reviewWeek }]) => [
    ...cancellations.map((each) => ({ type: 'cancellation', circleId, ...each })),
    ...(reviewWeek ? [{ type: 'review_week', circleId, ...reviewWeek }] : []),
  ]);
  return new Map([...ofStudents, ...ofCircles].map((record) => [slotOf(record), record]));
}

function fateOfRecord(world, save, rivals, stored, lost) {
  if (isVersion(save, stored)) return 'stored';
  if (rivals.some((other) => other.owner === save.owner && other.at > save.at)) return 'edited again';
  assert(stored && timeOf(stored.editedAt) >= timeOf(save.stamps.at(-1)), lost('nothing later is stored'));
  assert(stored.editedAt !== save.over || save.stamps.length > 1, lost('to the version that it replaced'));
  const winner = rivals.find((other) => isVersion(other, stored));
  assert(!world.trueClocks || !winner || winner.at > save.at || save.change.isPutBack, lost('to an earlier edit'));

  // The admin's phone holds every student, so it always learns of it, unless a version that came between said the same.
  const { change } = save;
  const isEchoed = rivals.some(
    (other) =>
      other !== save &&
      isDeepStrictEqual(other.change.status ?? other.change.mistakes, change.status ?? change.mistakes),
  );
  const mustBeTold =
    save.device === 'admin' &&
    change.studentId &&
    !change.deleted &&
    !isEchoed &&
    winner &&
    winner.at - save.at < 50 * DAY;
  const isRecent = timeOf(change.date) > world.server.now() - 55 * DAY;
  assert(save.wasTold || !mustBeTold || !isRecent, lost('its teacher was not told'));
  return save.wasTold ? 'replaced, and its teacher told' : 'replaced';
}

function fateOfEdit({ change, stamps }, { profile }, lost) {
  const edited = Object.entries(DETAIL_FIELDS).filter(([, keys]) => change[keys[0]] !== undefined);
  const stand = edited.map(([field, keys]) => {
    if (keys.every((key) => isDeepStrictEqual(profile[key], change[key]))) return true;
    assert(timeOf(profile.stamps[field]) >= timeOf(stamps.at(-1)), lost(`${field} has no later edit`));
    return false;
  });
  return stand.every(Boolean) ? 'stored' : 'replaced';
}

function fateOfAdjustment({ change, wasTold }, { adjustments }, lost, levels) {
  if (adjustments.some(({ id }) => id === change.id)) return 'stored';
  if (wasTold) return 'replaced, and its teacher told';
  // An earlier promotion passes over a level that is whole by the time it arrives.
  const name = `L${levels.findIndex(({ id }) => id === change.fromLevelId) + 1}`;
  const hasLeftLevel = adjustments.some(
    ({ fromLevelId, toLevelName }) => fromLevelId === change.fromLevelId || toLevelName > name,
  );
  assert(change.type === 'promotion' && hasLeftLevel, lost('no such adjustment'));
  return 'made on another phone too';
}

/** What became of each save, given all that the server holds. It throws if one is lost, or a record was made up. */
export function fatesOf(world, held) {
  const { saves, unfair } = world.ledger;
  assert(!unfair, `Refused for no fair reason: ${unfair}`);
  const records = recordsIn(held);
  const rivalsIn = (slot) => saves.filter((save) => save.slot === slot);
  for (const [slot, record] of records) {
    const cameInList =
      record.type === 'review' && saves.some((save) => save.change.reviews && save.stamps.includes(record.editedAt));
    assert(
      cameInList || rivalsIn(slot).some((save) => isVersion(save, record)),
      `Nobody saved ${JSON.stringify(record)}`,
    );
  }

  return saves.map((save) => {
    const { type, studentId, id } = save.change;
    const student = held.students.find(({ profile }) => profile.id === studentId);
    const stored = records.get(save.slot);
    const lost = (how) => `A save was lost (${how}): ${JSON.stringify({ ...save, stored })}`;
    if (save.wasRefused) return 'visibly refused';
    // The first release forgets at once a student who leaves its circles, and so cannot send them back.
    if (save.onFirstApp && world.restoredAt > save.at && !isVersion(save, stored)) return 'left to the first release';
    if (!id && !['enrol', 'edit'].includes(type)) return fateOfRecord(world, save, rivalsIn(save.slot), stored, lost);
    assert(student, lost('no such student'));
    return type === 'enrol' ? 'stored' : (id ? fateOfAdjustment : fateOfEdit)(save, student, lost, world.levels);
  });
}
