import assert from 'node:assert/strict';

const FAIR_REFUSALS = [
  ...['not_attending', 'same_day_only', 'future_day', 'too_far_ahead', 'too_old', 'not_found', 'forbidden'],
  ...['level_unfinished', 'is_archived', 'below_zero'],
];

/** What a change is a version of, worked out apart from the app's own keys. */
export function slotOf({ type, studentId, circleId, date, kind, id }) {
  if (['mark', 'recitation', 'review', 'cancellation'].includes(type)) {
    return [type, type === 'cancellation' ? circleId : studentId, date, kind ?? ''].join(' ');
  }
  return `${type} ${id ?? studentId ?? circleId}`;
}

/** An outbox entry of either release as a change. */
const changeIn = ({ change, kind, record, student, date }) =>
  change ?? { ...record, type: kind, studentId: student.id, date };

const ownerOf = (device, teacherId = device.account.store.teacherId) => `${device.name} ${teacherId}`;

/** An account of every save that the app confirmed: what the teacher entered, and what the phone then showed of it. */
export class Ledger {
  readonly saves = [];
  private readonly watched = new WeakSet();

  /** `file` is the student as the teacher saw them. */
  saved(device, change, file, at) {
    const slot = slotOf(change);
    const madeAt = device.phone.clock.device.now();
    const entry = device.unsent.findLast((each) => each.madeAt === madeAt && slotOf(changeIn(each)) === slot);
    assert(entry, `${device.name} confirmed a save and queued nothing: ${slot}`);
    const day = file?.history.days.find(({ date }) => date === change.date);
    const shown = change.type === 'review' ? day?.reviews.find(({ kind }) => kind === change.kind) : day?.[change.type];
    this.saves.push({
      ...{ slot, change, at, madeAt, owner: ownerOf(device), device: device.name, onFirstApp: !!device.firstApp },
      ...{ teacherId: device.account.store.teacherId, stamps: [changeIn(entry).editedAt], over: shown?.editedAt },
    });
  }

  private saveOf(owner, entry) {
    const change = changeIn(entry);
    const slot = slotOf(change);
    const isIt = (save) =>
      (entry.resent ? false : save.madeAt === entry.madeAt) || save.stamps.includes(change.editedAt);
    return this.saves.findLast((save) => save.owner === owner && save.slot === slot && isIt(save));
  }

  /** Follows a phone's outbox from now on, for restamps and for what its teacher is shown. */
  watch(device) {
    const outbox = device.account?.store.outbox;
    if (!outbox || this.watched.has(outbox)) return;
    this.watched.add(outbox);
    const owner = ownerOf(device);
    const known = new WeakSet();
    const look = () => {
      for (const entry of outbox.entries.get().filter((each) => !known.has(each))) {
        known.add(entry);
        const { state, code } = entry.delivery;
        if (state === 'refused' && !FAIR_REFUSALS.includes(code)) this.unfair = JSON.stringify(entry);
        const save = this.saveOf(owner, entry);
        if (!save) continue;
        const { editedAt } = changeIn(entry);
        if (!save.stamps.includes(editedAt)) save.stamps.push(editedAt);
        save.wasTold ||= state === 'superseded';
      }
    };
    outbox.entries.subscribe(look);
    look();
  }

  /** The teacher has these before them as refused, or gives them up. */
  discarded(device, entries, teacherId?) {
    for (const entry of entries) {
      const save = this.saveOf(ownerOf(device, teacherId), entry);
      if (save && !['superseded', 'uncounted'].includes(entry.delivery.state)) save.wasRefused = true;
      for (const inside of this.savesInside(ownerOf(device, teacherId), entry)) inside.wasRefused = true;
    }
  }

  /** A student who is sent back after a restore carries the teacher's adjustments and edits, and is refused with them. */
  private savesInside(owner, { change, delivery }) {
    if (change?.type !== 'reinstate' || delivery.state !== 'refused') return [];
    const carries = (save) =>
      change.adjustments.some(({ id }) => id === save.change.id) ||
      (save.change.type === 'edit' &&
        Object.values(change.profile.stamps).some((stamp) => save.stamps.includes(stamp)));
    return this.saves.filter(
      (save) => save.owner === owner && save.change.studentId === change.studentId && carries(save),
    );
  }
}
