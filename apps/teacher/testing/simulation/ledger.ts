import assert from 'node:assert/strict';

const KINDS = { attendance: 'mark', recitations: 'recitation' };
const FAIR_REFUSALS = ['not_attending', 'same_day_only', 'future_day', 'too_far_ahead', 'too_old', 'not_found'];

const slotOf = (kind, studentId, date) => `${kind} ${studentId} ${date}`;
const ownerOf = (device) => `${device.name} ${device.account.store.teacherId}`;
const isVersion = (save, record) =>
  Boolean(record) &&
  save.stamps.includes(record.editedAt) &&
  Object.entries(save.content).every(([field, value]) => record[field] === value);

/** An account of every save that the app confirmed, kept from what the teacher did and what crossed the network. */
export class Ledger {
  private readonly bySlot = new Map();

  private latest(owner, slot) {
    return this.bySlot.get(slot)?.findLast((save) => save.owner === owner);
  }

  /** `shown` is the version that the teacher was looking at. */
  saved(device, { kind, studentId, date, content, shown, at }) {
    const slot = slotOf(kind, studentId, date);
    const earlier = this.bySlot.get(slot) ?? [];
    const over = earlier.filter((save) => isVersion(save, shown)).flatMap((save) => [save, ...save.over]);
    const stamps = [device.account.store.outbox.find(kind, studentId, date).record.editedAt];
    const save = { owner: ownerOf(device), kind, studentId, date, content, at, stamps, over: [...new Set(over)] };
    this.bySlot.set(slot, [...earlier, save]);
  }

  /** The saves in a sync request, by list. A stamp not seen before is a restamp of the phone's latest save. */
  sent(device, body) {
    const saveOf = (kind, record) => {
      const slot = slotOf(kind, record.studentId, record.date);
      const owner = ownerOf(device);
      const known = this.bySlot.get(slot)?.findLast((save) => save.owner === owner && isVersion(save, record));
      const save = known ?? this.latest(owner, slot);
      assert(save, `${device.name} sent a record that this teacher never saved: ${slot}`);
      if (!known) save.stamps.push(record.editedAt);
      return save;
    };
    return Object.entries(KINDS).map(([list, kind]) => [list, body[list].map((record) => saveOf(kind, record))]);
  }

  answered(sent, reply) {
    for (const [list, saves] of sent) {
      saves.forEach((save, index) => (save.applied ||= reply[list][index].outcome === 'applied'));
    }
  }

  /** Notes that the teacher saw these refused or superseded entries. They may then leave the screen. */
  seen(device, entries) {
    for (const { kind, student, date, delivery, record } of entries) {
      const save = this.latest(ownerOf(device), slotOf(kind, student.id, date));
      assert.deepEqual(record, { ...record, ...save.content }, `${device.name} shows other than its last save`);
      if (delivery.state === 'refused') {
        assert(FAIR_REFUSALS.includes(delivery.code) && delivery.message, `Refused as ${delivery.code}`);
      }
      save.shownAs = delivery.state;
    }
  }

  /** What became of each save, given every day that the server holds. It throws if one is lost. */
  fates(daysByStudent, trueClocks) {
    for (const [studentId, days] of daysByStudent) {
      for (const day of days) {
        for (const kind of Object.values(KINDS).filter((each) => day[each])) {
          const saves = this.bySlot.get(slotOf(kind, studentId, day.date)) ?? [];
          assert(
            saves.some((save) => isVersion(save, day[kind])),
            `The server holds a ${kind} of ${day.date} that nobody saved`,
          );
        }
      }
    }
    return [...this.bySlot].flatMap(([slot, saves]) => {
      const { kind, studentId, date } = saves[0];
      const stored = daysByStudent.get(studentId).find((day) => day.date === date)?.[kind];
      const winners = saves.filter((save) => isVersion(save, stored));
      return saves.map((save) => {
        if (winners.includes(save)) return 'stored';
        if (save !== this.latest(save.owner, slot)) return 'edited again';
        if (save.shownAs === 'refused') return 'visibly refused';
        const lost = (how) => `A save was lost (${how}): ${JSON.stringify({ ...save, over: undefined, stored })}`;
        assert(
          stored && Date.parse(stored.editedAt) >= Date.parse(save.stamps.at(-1)),
          lost('nothing later is stored'),
        );
        assert(!winners.every((winner) => save.over.includes(winner)), lost('to the version that it replaced'));
        assert(!trueClocks || winners.some(({ at }) => at > save.at), lost('to an earlier edit'));
        assert(save.applied || save.shownAs === 'superseded', lost('its teacher was not told'));
        return 'superseded';
      });
    });
  }
}
