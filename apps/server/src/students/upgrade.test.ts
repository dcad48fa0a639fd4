// The fixtures are a backup that the first release wrote, and what its API answered for the same data.
import { restore } from '@tasmee/db/backup';
import { openTestDatabase } from '@tasmee/db/testing';
import { BEFORE_ALL_DAYS, tallyOf } from '@tasmee/rules';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { readStates } from '../records/histories';
import { clientOf, ok, PASSWORD, startTestServer } from '../testing';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');
const backup = fixture('format-1-backup.txt');
const facilities = JSON.parse(fixture('format-1-answers.generated.json'));

const database = await openTestDatabase();
const folder = mkdtempSync(join(tmpdir(), 'tasmee-format-1-'));
writeFileSync(join(folder, 'backup.gz'), gzipSync(backup));
await restore(database, join(folder, 'backup.gz')).finally(() => rmSync(folder, { recursive: true }));
// A folder that is upgraded in place keeps its epoch.
await database.query(`update settings set value = $1 where key = 'epoch'`, [/"epoch","value":"(.*?)"/.exec(backup)[1]]);
const server = await startTestServer({ database });
afterAll(server.close);

/** The last of each is a beginner who was left at An-Nas, or a student whose level was deleted. */
const PLACES = {
  own: ['L2: 1', 'L1: 2', 'L3: 1'],
  backward: ['Juz 29: 2', 'Juz 29: 18', 'Juz 30: 0'],
  forward: ['Juz 2: 3', 'Juz 29: 1', 'Juz 30: 0'],
};

describe.each(facilities)('where levels follow $levelsFollow', async ({ email, levelsFollow, cursor, students }) => {
  const { accessToken, teacher } = await ok(server.anonymous.post('/auth/sign-in', { email, password: PASSWORD }));
  const read = (path) => ok(clientOf(server.url, accessToken).get(path));

  test.each(students)('$name keeps every record, range and grade, and the next ayah', async (before) => {
    const path = `/students/${before.id}`;
    expect(await read(`${path}/attendance`)).toMatchObject(before.attendance);
    expect(await read(`${path}/recitations`)).toMatchObject(before.recitations);
    expect(await read(`${path}/reviews`)).toMatchObject(before.recitations.flatMap(({ reviews }) => reviews));
    const adjustments = before.adjustments.map((each) => expect.objectContaining(each));
    expect(await read(`${path}/adjustments`)).toEqual(expect.arrayContaining(adjustments));

    const student = await read(path);
    expect([student.status, student.nextPortion?.from ?? null]).toEqual([before.status, before.next]);
    if (!levelsFollow)
      expect(student).toMatchObject({ levelName: before.levelName, positionPages: before.positionPages });

    const spans = [{ id: before.id }, { id: before.id, since: BEFORE_ALL_DAYS }];
    const [cached, recount] = (await readStates(database, teacher.facilityId, spans)).map(tallyOf);
    expect({ ...cached, heard: [] }).toEqual({ ...recount, heard: [] });
  });

  test('levels that follow the mushaf are worked out again from the next ayah, and others stay', async () => {
    const places = [];
    for (const { id } of students) {
      const { levelName, positionPages } = await read(`/students/${id}`);
      places.push(`${levelName}: ${Math.round(positionPages)}`);
    }
    expect(places).toEqual(PLACES[levelsFollow ?? 'own']);
  });

  test('a phone that was up to date gets every student whole, and is not told of a restore', async () => {
    const { restored, circles } = await read(`/changes?cursor=${cursor}`);
    const active = students.filter(({ status }) => status === 'active');
    expect([restored, circles[0].students.map(({ whole }) => whole)]).toEqual([false, active.map(() => true)]);
  });
});
