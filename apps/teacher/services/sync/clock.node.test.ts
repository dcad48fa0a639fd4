import { addDays } from '@tasmee/rules';
import { describe, expect, it } from 'vitest';
import { deliver, losesReply } from '../../testing/sync/network';
import { statesOf, shareServer } from '../../testing/sync/scene';
import { DAY, HOUR, MINUTE, START } from '../../testing/sync/time';
import { retryUnsent } from '../records/remedies';

const world = shareServer();

it.each([3 * DAY, -400 * DAY])('corrects a clock that is off by %d ms, also after a restart', async (skew) => {
  const { phone } = await world.centre();
  phone.skew = skew;
  await phone.sync();
  await phone.start();
  expect([phone.today, phone.phone.clock.now()]).toEqual(['2027-03-01', START]);
});

it('resends by itself, as of when it was made, a record that a fast clock stamped', async () => {
  const { phone, student } = await world.centre();
  phone.skew = 2 * HOUR;
  await phone.recite(student);
  world.pass(10 * MINUTE);
  await phone.sync();
  expect(phone.unsent).toEqual([]);
  expect(await world.daysOf(phone, student)).toMatchObject([
    { recitation: { editedAt: '2027-03-01T12:00:00.000+03:00' } },
  ]);
});

describe('a clock that is set back a year with no signal', () => {
  async function setBack() {
    const scene = await world.centre();
    world.pass(2 * DAY);
    scene.phone.skew = -365 * DAY;
    await scene.phone.start();
    return scene;
  }

  it('files nothing until the teacher gives the date, and then files under it', async () => {
    const { phone, student } = await setBack();
    expect(phone.phone.clock.earliestToday()).toBe('2027-03-01');
    await expect(phone.recite(student)).rejects.toMatchObject({ problem: { code: 'clock_behind' } });
    await phone.phone.clock.setToday('2027-03-03');
    await phone.start();
    await phone.recite(student);
    await phone.sync();
    expect(await world.daysOf(phone, student)).toMatchObject([{ date: '2027-03-03' }]);
    expect(phone.phone.clock.now()).toBe(world.now());
  });

  it('asks again once it is put right, and no more after the server has answered', async () => {
    const { phone } = await setBack();
    const { clock } = phone.phone;
    await clock.setToday('2027-03-03');
    phone.skew = 0;
    expect(clock.isInDoubt()).toBe(true);
    await phone.sync();
    expect([clock.isInDoubt(), phone.today]).toEqual([false, '2027-03-03']);
  });
});

it('dates afresh a change that a clock a day ahead had dated', async () => {
  const { phone, student } = await world.centre();
  phone.skew = DAY;
  await phone.change(student, 'correction', { pages: 2, reason: 'Recount' });
  await phone.sync();
  expect((await phone.file(student)).history.adjustments).toMatchObject([{ date: '2027-03-01', pages: 2 }]);
});

it('lets an edit on a slow clock replace the version that it saw', async () => {
  const { phone, student } = await world.centre();
  await phone.mark(student, 'absent');
  await phone.sync();
  phone.skew = -4 * MINUTE;
  await phone.mark(student, 'late');
  await phone.sync();
  expect(phone.unsent).toEqual([]);
  expect(await world.daysOf(phone, student)).toMatchObject([{ mark: { status: 'late' } }]);
});

it("never lets a restamped edit lose to the phone's own earlier one", async () => {
  const { phone, student } = await world.centre();
  phone.skew = HOUR;
  await phone.mark(student, 'absent');
  world.pass(57 * MINUTE);
  phone.network = (request) =>
    request.url === '/sync'
      ? deliver(request).then((reply) => (reply.status === 200 ? losesReply(request) : reply))
      : deliver(request);
  await phone.trySync();
  await phone.mark(student, 'late');
  phone.network = deliver;
  await phone.sync();
  expect(phone.unsent).toEqual([]);
  expect(await world.daysOf(phone, student)).toMatchObject([{ mark: { status: 'late' } }]);
});

it('shows a record of a day that has not come as refused, and takes it when the day is here', async () => {
  const { phone, student } = await world.centre();
  phone.skew = DAY;
  await phone.mark(student, 'present');
  await phone.sync();
  expect(statesOf(phone)).toEqual(['future_day']);
  world.pass(DAY);
  await retryUnsent(phone.account, phone.unsent);
  await phone.sync();
  expect(await world.daysOf(phone, student)).toMatchObject([{ date: '2027-03-02' }]);
});

it('takes the day from the phone’s time zone, and refuses what the server would', async () => {
  const { phone, student } = await world.centre();
  world.pass(13 * HOUR);
  expect(phone.today).toBe('2027-03-02');
  const refusalOf = (status, days) =>
    phone.mark(student, status, addDays(phone.today, days)).then(
      () => null,
      ({ problem }) => problem.code,
    );
  expect(await refusalOf('present', 1)).toBe('future_day');
  expect(await refusalOf('excused', 61)).toBe('too_far_ahead');
  expect(await refusalOf('present', -61)).toBe('too_old');
  for (const days of [-60, 0, 60]) expect(await refusalOf('excused', days)).toBeNull();
  await phone.sync();
  expect(await world.daysOf(phone, student)).toHaveLength(3);
});
