import {
  blankDay,
  dayNumber,
  mergeDays,
  type Day,
  type Direction,
  type Gender,
  type Mark,
  type Recitation,
  type StudentDay,
} from '@tasmee/rules';

export type RecordKind = 'mark' | 'recitation';

export type Delivery =
  | { state: 'pending' }
  | { state: 'refused'; code: string; message: string }
  /** No longer waiting: it stays to tell the teacher whose version won. */
  | { state: 'superseded'; winner: { teacherId: string; editedAt: string } };

export type KindedRecord = { kind: 'mark'; record: Mark } | { kind: 'recitation'; record: Recitation };

/** A record that was saved on this phone and that the server does not hold. */
export type Unsent = KindedRecord & {
  date: Day;
  /** A copy, so that the record stays readable once its student is out of reach. */
  student: { id: string; circleId: string; name: string; gender: Gender; direction: Direction };
  delivery: Delivery;
  /** The phone's uncorrected clock at the save, and the times of the versions it was made over: both serve a restamp. */
  madeAt: number;
  replaces: number[];
  /** The server had it before it was restored from a backup. */
  resent?: boolean;
};

export const recordKey = (kind: RecordKind, studentId: string, date: Day): string => `${studentId} ${date} ${kind}`;
export const keyOf = (entry: Unsent): string => recordKey(entry.kind, entry.student.id, entry.date);

export const isPending = (entry: Unsent): boolean => entry.delivery.state === 'pending';
export const isUnsynced = (entry: Unsent): boolean => entry.delivery.state !== 'superseded';
export const awaitsAttendance = ({ delivery }: Unsent): boolean =>
  delivery.state === 'refused' && delivery.code === 'not_attending';

/** What the teacher saved in one go: a circle's attendance sheet for a day, or one recitation. */
export const saveOf = (entry: Unsent): string =>
  entry.kind === 'mark' ? `${entry.student.circleId} ${entry.date} sheet` : keyOf(entry);

export const countSaves = (entries: readonly Unsent[]): number => new Set(entries.map(saveOf)).size;

/** The entries of each save, latest day first. */
export function groupSaves(entries: readonly Unsent[]): Unsent[][] {
  const saves = new Map<string, Unsent[]>();
  for (const entry of [...entries].sort((a, b) => dayNumber(b.date) - dayNumber(a.date))) {
    const save = saves.get(saveOf(entry));
    if (save) save.push(entry);
    else saves.set(saveOf(entry), [entry]);
  }
  return [...saves.values()];
}

export const inState = (entries: readonly Unsent[], state: Delivery['state']): Unsent[] =>
  entries.filter(({ delivery }) => delivery.state === state);

export const withRecord = (day: StudentDay, { kind, record }: KindedRecord): StudentDay => ({ ...day, [kind]: record });

export const dayIn = (days: readonly StudentDay[], date: Day): StudentDay =>
  days.find((day) => day.date === date) ?? blankDay(date);

/** The days as the teacher sees them: pending records lie over the server's, and refused ones do not count. */
export function withPending(days: readonly StudentDay[], unsent: readonly Unsent[]): readonly StudentDay[] {
  const changed = new Map<Day, StudentDay>();
  for (const entry of unsent.filter(isPending)) {
    changed.set(entry.date, withRecord(changed.get(entry.date) ?? dayIn(days, entry.date), entry));
  }
  return changed.size > 0 ? mergeDays(days, [...changed.values()]) : days;
}

export const studentOf = ({ id, circleId, name, gender, direction }: Unsent['student']): Unsent['student'] => ({
  id,
  circleId,
  name,
  gender,
  direction,
});
