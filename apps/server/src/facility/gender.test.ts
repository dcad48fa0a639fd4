import { afterAll, describe, expect, test } from 'vitest';
import { daysAgo, ok, startTestServer, today } from '../testing';

const server = await startTestServer();
afterAll(server.close);

const female = { gender: 'female' };
const refusal = (code, naming = '') => ({ status: 409, body: { code, message: expect.stringContaining(naming) } });

test("a women's centre takes no male teacher and no boys' circle", async () => {
  const { admin, facility, circle } = await server.centre({ admin: female, facility: { type: 'womens_centre' } });
  const man = await server.signUp();
  const attempts = [
    man.post('/facilities', { name: 'Centre', type: 'womens_centre', gradingMode: 'both' }),
    man.post('/facilities/join', { inviteCode: facility.inviteCode }),
    admin.patch('/me', { gender: 'male' }),
    admin.patch(`/circles/${circle.id}`, { audience: 'male' }),
  ];
  for (const attempt of attempts) expect(await attempt).toMatchObject(refusal('women_only'));
  expect((await ok(admin.get('/me'))).gender).toBe('female');
});

test("becoming a women's centre names the man or the boys' circle in the way", async () => {
  const { admin, addCircle, colleague } = await server.centre({ admin: female });
  const man = await colleague({ name: 'Khalid' });
  const boys = await addCircle({ name: 'Boys', audience: 'male' });
  const convert = () => admin.patch('/facility', { type: 'womens_centre' });
  expect(await convert()).toMatchObject(refusal('women_only', 'Khalid'));
  await ok(admin.delete(`/teachers/${man.id}`));
  expect(await convert()).toMatchObject(refusal('women_only', 'Boys'));
  await ok(admin.patch(`/circles/${boys.id}`, { audience: 'mixed' }));
  expect((await ok(convert())).type).toBe('womens_centre');
});

test("a man's join and the change to a women's centre never both succeed", async () => {
  const { admin, facility } = await server.centre({ admin: female });
  const man = await server.signUp();
  const replies = await Promise.all([
    man.post('/facilities/join', { inviteCode: facility.inviteCode }),
    admin.patch('/facility', { type: 'womens_centre' }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('same-gender teaching holds for the setting, the teacher, the cover, the audience and the profile', async () => {
  const { admin, circle, addCircle, colleague } = await server.centre({ admin: { name: 'Khalid', locale: 'ar' } });
  const woman = await colleague({ ...female, name: 'مريم' });
  const boys = await addCircle({ audience: 'male', teacherId: woman.id });
  const [path, turnOn] = [`/circles/${boys.id}`, () => admin.patch('/facility', { sameGenderTeaching: true })];
  expect(await turnOn()).toMatchObject(refusal('same_gender', 'تتولى مريم'));
  await ok(admin.patch(path, { teacherId: admin.id, cover: { teacherId: woman.id, until: daysAgo(1) } }));
  await ok(turnOn());

  for (const edit of [{ teacherId: woman.id }, { cover: { teacherId: woman.id, until: today() } }])
    expect(await admin.patch(path, edit)).toMatchObject(refusal('same_gender', 'مريم'));
  expect(await admin.patch(`/circles/${circle.id}`, { audience: 'female' })).toMatchObject(
    refusal('same_gender', 'يتولى Khalid'),
  );
  expect(await admin.patch('/me', female)).toMatchObject(refusal('same_gender'));
});

describe('a women-only branch', () => {
  async function society() {
    const centre = await server.centre({ admin: female, facility: { type: 'society' } });
    const { admin: woman, addCircle, enrol, colleague } = centre;
    const [man, teacher] = [await colleague({ name: 'Khalid' }), await colleague(female)];
    await ok(woman.patch(`/teachers/${man.id}`, { isAdmin: true }));
    const branch = await ok(man.post('/branches', { name: 'Women', womenOnly: true }));
    const meeting = { remote: true, meetingUrl: 'https://meet.example.test/lesson' };
    const circle = await addCircle({ branchId: branch.id, teacherId: teacher.id, ...meeting });
    const paths = { circlePath: `/circles/${circle.id}`, branchPath: `/branches/${branch.id}` };
    return {
      woman,
      man,
      teacher,
      branch,
      ...paths,
      enrol: () => enrol({ circleId: circle.id, name: 'Hidden', ...female }),
    };
  }

  test('has no male teacher or cover', async () => {
    const { man, teacher, branch, circlePath, branchPath } = await society();
    const circle = { name: 'New', weekdays: [0], remote: false, branchId: branch.id };
    const namesHim = refusal('women_only', 'Khalid');
    expect(await man.post('/circles', circle)).toMatchObject(namesHim);
    expect(await man.patch(circlePath, { teacherId: man.id })).toMatchObject(namesHim);
    expect(await man.patch(circlePath, { cover: { teacherId: man.id, until: today() } })).toMatchObject(namesHim);
    expect(await teacher.patch('/me', { gender: 'male' })).toMatchObject(refusal('women_only'));
    expect((await ok(man.post('/circles', { ...circle, teacherId: teacher.id }))).access).toBe('totals');

    await ok(man.patch(branchPath, { womenOnly: false }));
    await ok(man.post('/circles', circle));
    expect(await man.patch(branchPath, { womenOnly: true })).toMatchObject(namesHim);
  });

  test('is opened only by a female admin once it has students', async () => {
    const { woman, man, teacher, circlePath, branchPath, enrol } = await society();
    await enrol();
    const attempts = [
      man.patch(branchPath, { womenOnly: false }),
      man.patch(circlePath, { branchId: null, teacherId: man.id }),
      teacher.patch(circlePath, { branchId: null }),
      man.patch('/me', female),
    ];
    for (const attempt of attempts) expect(await attempt).toMatchObject(refusal('women_only', 'Women'));
    await ok(woman.patch(circlePath, { branchId: null }));
    expect(await ok(man.get(`${circlePath}/students`))).toHaveLength(1);
  });

  test('still guards its archived students after their circle closes', async () => {
    const { woman, man, circlePath, branchPath, enrol } = await society();
    const student = await enrol();
    await ok(woman.post(`/students/${student.id}/archive`));
    await ok(man.delete(circlePath));
    expect(await man.patch(branchPath, { womenOnly: false })).toMatchObject(refusal('women_only'));
    for (const admin of [man, woman]) expect(await admin.delete(branchPath)).toMatchObject(refusal('women_only'));
    expect((await man.get(`/students/${student.id}`)).status).toBe(404);
    await ok(woman.patch(branchPath, { womenOnly: false }));
    await ok(woman.delete(branchPath));
  });

  test("keeps its students' names and its meeting link from a male admin", async () => {
    const { woman, man, teacher, circlePath, enrol } = await society();
    await enrol();
    expect(await woman.patch(circlePath, { audience: 'male' })).toMatchObject(refusal('audience', 'Hidden'));
    const told = await man.patch(circlePath, { audience: 'male' });
    expect(told).toMatchObject(refusal('audience'));
    expect(told.body.message).not.toContain('Hidden');

    expect(await man.patch(circlePath, { meetingUrl: 'https://his.example.test' })).toMatchObject(
      refusal('women_only'),
    );
    const saved = await ok(man.patch(circlePath, { name: 'Renamed', meetingUrl: null }));
    expect(saved).toMatchObject({ name: 'Renamed', meetingUrl: null, studentCount: 1, access: 'totals' });
    expect((await ok(teacher.get('/circles')))[0].meetingUrl).toBe('https://meet.example.test/lesson');
  });
});
