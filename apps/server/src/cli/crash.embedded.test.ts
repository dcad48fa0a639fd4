import { temporaryFolder } from '@tasmee/db/testing/folders';
import { expect, onTestFinished, test } from 'vitest';
import { daysAgo, ok, stampNow, worldAt } from '../testing';
import { launchServer } from '../testing/process';

const ROUNDS = 20;

test(`${ROUNDS} rounds of kill -9 during writes lose no acknowledged record`, { timeout: 600_000 }, async () => {
  const server = await launchServer({ env: { DATA_DIR: temporaryFolder() } });
  onTestFinished(async () => void (await server.stop()));
  const { admin, enrol } = await worldAt(server.url).centre();
  const acknowledged = new Map();

  for (let round = 0; round < ROUNDS; round++) {
    const students = await Promise.all([enrol(), enrol(), enrol(), enrol()]);
    let remaining = 3 + ((round * 7) % 23);
    let killed;

    // Four writers keep the server busy, so that the kill meets other writes halfway.
    async function write({ id }) {
      acknowledged.set(id, []);
      for (let days = 0; !killed; days++) {
        const record = {
          studentId: id,
          date: daysAgo(days),
          achievedPages: 1,
          mistakes: days,
          hesitations: 0,
          editedAt: stampNow(),
        };
        const answer = await admin.post('/sync', { attendance: [], recitations: [record] }).catch((error) => {
          if (!killed) throw error;
        });
        if (!answer) return;
        expect(answer.body.recitations).toMatchObject([{ outcome: 'applied' }]);
        acknowledged.get(id).push({ date: record.date, mistakes: days });
        if (--remaining === 0) killed = server.stop('SIGKILL');
      }
    }
    await Promise.all(students.map(write));
    await killed;
    await server.start();
  }

  for (const [id, records] of acknowledged) {
    const stored = await ok(admin.get(`/students/${id}/recitations`));
    expect(stored.slice(0, records.length)).toMatchObject(records);
    // A write that was cut off is there wholly or not at all.
    expect((await ok(admin.get(`/students/${id}`))).positionPages).toBe(stored.length);
  }
});
