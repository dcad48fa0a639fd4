import assert from 'node:assert/strict';
import { api } from '../../services/api';
import { Refused, Unreachable } from '../../services/failures';
import { discardUnsent, putBack, retryUnsent, withDependants } from '../../services/records/remedies';
import { saveChanges } from '../../services/records/save';
import { readFiles } from '../../services/records/students';
import { isPending, isRefused } from '../../services/store/unsent';
import { DAY, HOUR, MINUTE } from '../sync/time';
import { firstAppSave, SAVES } from './changes';

/** Whether `work` succeeded. It may fail only as the faults explain, and never for a mistake in the app. */
async function attempt(device, work) {
  const { database, firstApp } = device;
  try {
    await work();
    return true;
  } catch (error) {
    const explained = [Refused, Unreachable, firstApp?.Refused, firstApp?.Unreachable].some(
      (kind) => kind && error instanceof kind,
    );
    if (error instanceof assert.AssertionError || !(explained || device.failing || device.database !== database)) {
      throw error;
    }
    return false;
  }
}

export function filesOn(device, students) {
  const { store } = device.account;
  const ids = students.map(({ id }) => id);
  return store.database.read((reading) => (device.firstApp?.readFiles ?? readFiles)(reading, store, ids));
}

function saveOn({ firstApp, account }, changes) {
  if (!firstApp) return saveChanges(account, changes);
  return changes[0].type === 'mark'
    ? firstApp.saveMarks(account, changes)
    : firstApp.saveRecitation(account, changes[0]);
}

/** Saves as a teacher would, and enters in the ledger whatever the app confirms. */
const saving = (name) => (world, device) =>
  attempt(device, async () => {
    const { clock } = device.phone;
    // The teacher answers the app's question truly.
    if (clock.isInDoubt?.()) await clock.setToday(clock.stamp(world.server.now()).slice(0, 10));
    const files = await filesOn(device, world.students);
    const changes = device.firstApp
      ? firstAppSave(world, name, files, device.today)
      : SAVES[name](world, files, device.today);
    if (changes.length === 0) return;
    await saveOn(device, changes);
    enter(world, device, changes, files);
    world.count(device.firstApp ? 'saved on the first release' : `saved: ${name}`);
    if (world.waiting.has(device)) world.count('edit during a sync');
  });

function enter({ trace, ledger, server }, device, changes, files) {
  for (const change of changes) {
    trace.push(`  saved ${JSON.stringify(change)}`);
    ledger.saved(
      device,
      change,
      files.find(({ id }) => id === change.studentId),
      server.now(),
    );
  }
}

const some = ({ random }, entries, share) => entries.filter(() => random.chance(share));

/** What a teacher, an admin or a phone may do next. */
export const ACTIONS = {
  ...Object.fromEntries(Object.keys(SAVES).map((name) => [name, saving(name)])),

  sync: (_world, device) => attempt(device, () => device.sync()),

  restart: (_world, device) => device.start(),

  async update({ count }, device) {
    if (device.firstApp) count(device.unsent.length > 0 ? 'update with unsent records' : 'update');
    await device.update();
  },

  signal: ({ random }, device) => void (device.offline = random.chance(0.45)),

  setClock({ random, trueClocks }, device) {
    if (!trueClocks) device.skew = random.pick([0, 4 * MINUTE, 20 * MINUTE, 3 * HOUR, 2 * DAY]) * random.pick([1, -1]);
  },

  retry: (world, device) =>
    (device.firstApp?.retryUnsent ?? retryUnsent)(device.account, some(world, device.unsent.filter(isRefused), 0.7)),

  async discard(world, device) {
    const picked = some(
      world,
      device.unsent.filter((entry) => !isPending(entry)),
      0.4,
    );
    const entries = device.firstApp ? picked : await withDependants(device.account.store, picked);
    world.ledger.discarded(device, entries);
    await (device.firstApp?.discardUnsent ?? discardUnsent)(device.account, entries);
  },

  putBack: (world, device) =>
    attempt(device, async () => {
      const entry = device.unsent.find(({ delivery, change }) => delivery.state === 'superseded' && change);
      if (!entry) return;
      const files = await filesOn(device, world.students);
      await putBack(device.account, [entry]);
      enter(world, device, [{ ...entry.change, isPutBack: true }], files);
      world.count('put back');
    }),

  switchTeacher: (world) => switchTeacher(world, world.random.pick(world.teachers)),

  async handOver({ random, circles, teachers }, device) {
    const [circle, teacher] = [random.pick(circles), random.pick(teachers)];
    if (device.teacher !== teachers[0]) return;
    await attempt(device, () => api.updateCircle(circle.id, { teacherId: teacher.id }, device.account.send));
  },
};

/** The shared phone changes hands. */
export async function switchTeacher({ devices, ledger }, teacher) {
  const shared = devices.at(-1);
  await shared.phone.signOut();
  await shared.phone.signIn((shared.teacher = teacher));
  ledger.watch(shared);
}
