import {
  dayNumber,
  isCircleChange,
  type Change,
  type Day,
  type Direction,
  type Gender,
  type RecordChange,
  type Stamped,
} from '@tasmee/rules';

export type Delivery =
  | { state: 'pending' }
  /** The server has it. It still lies over the replica, until a pull has brought it back. */
  | { state: 'delivered' }
  /** Kept unseen for a restore, where the replica cannot hold it. It goes again then, or if its student comes back. */
  | { state: 'parked'; until: number }
  | { state: 'refused'; code: string; message: string }
  // These two no longer wait. They tell the teacher what became of their version, and keep it.
  | { state: 'superseded'; winner: Stamped | null }
  | { state: 'uncounted'; winner: Stamped };

/** A copy, so that a change stays readable once its student is out of reach. */
export interface NamedStudent {
  id: string;
  name: string;
  gender: Gender;
  direction: Direction;
}

/** A change that was saved on this phone, and that the replica does not show. */
export interface Unsent<Saved extends Change = Change> {
  /** A later entry with the same key takes this one's place. */
  key: string;
  /** Shared by what the teacher saved in one go. */
  save: string;
  change: Saved;
  circleId: string;
  /** Null for a change to a circle. */
  student: NamedStudent | null;
  delivery: Delivery;
  /** The phone's uncorrected clock at the save, and the times of the versions it was made over: both serve a restamp. */
  madeAt: number;
  replaces: number[];
  /** The server had it before it was restored from a backup. */
  resent?: boolean;
  /** It is resent, and is another teacher's to answer for. */
  isCopy?: boolean;
}

/** What has left the teacher's reach is hidden and kept this long, in case the server is restored. */
export const KEPT_FOR_RESTORE_DAYS = 14;
export const KEPT_FOR_RESTORE_MS = KEPT_FOR_RESTORE_DAYS * 86_400_000;

export const subjectOf = (change: Change): string => (isCircleChange(change) ? change.circleId : change.studentId);

/** What a change is a version of. Changes that add up, and do not replace each other, have a slot each. */
export function slotOf(change: Change): string {
  const subject = subjectOf(change);
  switch (change.type) {
    case 'mark':
    case 'recitation':
    case 'cancellation':
      return `${subject} ${change.date} ${change.type}`;
    case 'review':
      return `${subject} ${change.date} ${change.kind}`;
    case 'enrol':
    case 'review_week':
      return `${subject} ${change.type}`;
    case 'edit':
    case 'reinstate':
      return `${subject} ${change.type} ${change.editedAt}`;
    default:
      return `${subject} ${change.id}`;
  }
}

/** A circle's attendance for a day is one save, and so is all that a student recited on a day. */
export const saveOfRecord = (change: RecordChange, circleId: string): string =>
  change.type === 'mark' ? `${circleId} ${change.date} sheet` : `${change.studentId} ${change.date} heard`;

export const nameStudent = ({ id, name, gender, direction }: NamedStudent): NamedStudent => ({
  id,
  name,
  gender,
  direction,
});

export const isPending = ({ delivery }: Unsent): boolean => delivery.state === 'pending';
export const isDelivered = ({ delivery }: Unsent): boolean => delivery.state === 'delivered';
export const isParked = ({ delivery }: Unsent): boolean => delivery.state === 'parked';
/** Whether the teacher is told of it. */
export const isListed = (entry: Unsent): boolean => !isDelivered(entry) && !isParked(entry);
export const isRefused = ({ delivery }: Unsent): boolean => delivery.state === 'refused';
export const isUnsynced = (entry: Unsent): boolean => isPending(entry) || isRefused(entry);
export const isOverruled = ({ delivery }: Unsent): boolean => 'winner' in delivery;
/** Whether screens show its effect. */
export const isInForce = (entry: Unsent): boolean => isPending(entry) || isDelivered(entry);
export const isRefusedAs = ({ delivery }: Unsent, code: string): boolean =>
  delivery.state === 'refused' && delivery.code === code;

export const pendingAgain = (entry: Unsent): Unsent => ({ ...entry, delivery: { state: 'pending' } });

export const parked = (entry: Unsent, now: number): Unsent => ({
  ...entry,
  delivery: { state: 'parked', until: now + KEPT_FOR_RESTORE_MS },
});

export const countSaves = (entries: readonly Unsent[]): number => new Set(entries.map(({ save }) => save)).size;

/** The entries of each save, latest day first. */
export function groupSaves(entries: readonly Unsent[]): Unsent[][] {
  const saves = new Map<string, Unsent[]>();
  for (const entry of entries) {
    const save = saves.get(entry.save);
    if (save) save.push(entry);
    else saves.set(entry.save, [entry]);
  }
  const dayOf = ([first]: Unsent[]) => dayNumber(first!.change.date);
  return [...saves.values()].sort((a, b) => dayOf(b) - dayOf(a));
}

/** A student's entries of one type for a day, other than those sent back after a restore. */
export const unsentOn = <Type extends Change['type']>(entries: readonly Unsent[], type: Type, date: Day) =>
  entries.filter(({ change, resent }) => change.type === type && change.date === date && !resent) as Unsent<
    Extract<Change, { type: Type }>
  >[];
