import type { Facility } from '@tasmee/contract';
import { circles, facilities, teachers, type Session } from '@tasmee/db';
import { mayBelongTo, utcDay } from '@tasmee/rules';
import { and, eq } from 'drizzle-orm';
import { circlesHeaded } from '../access/heads';
import { limitByAccount } from '../accounts/attempts';
import { isMember, readCaller, type Caller, type Member } from '../accounts/caller';
import { lockCircles } from '../circles/rows';
import type { Handlers } from '../http/handlers';
import { found, Refusal } from '../http/refusal';
import { checkCircles, checkStaff } from './arrangement';
import { branchHandlers } from './branches';
import { changeFacility, lockCaller } from './change';
import { readFacilityDay } from './day';
import { replaceInviteCode, unusedInviteCode } from './invite-codes';
import { levelHandlers } from './levels';
import { staffHandlers } from './staff';

const facilityOf = async (tx: Session, { signInId }: Caller): Promise<Facility> =>
  found((await readCaller(tx, signInId))?.facility);

async function admit(tx: Session, caller: Caller, to: Pick<Facility, 'id' | 'type'>, isAdmin: boolean) {
  if (caller.facility) throw new Refusal('already_member');
  if (!mayBelongTo(to.type, caller.teacher.gender)) throw new Refusal('women_only');
  await tx.orm.update(teachers).set({ facilityId: to.id, isAdmin }).where(eq(teachers.id, caller.teacher.id));
  return facilityOf(tx, caller);
}

const hundredths = (penalty: number) => Math.round(penalty * 100);

async function editFacility(tx: Session, caller: Member, edit: Partial<Facility>, now: number): Promise<Facility> {
  const { id, mistakePenalty, hesitationPenalty, ...settings } = { ...caller.facility, ...edit };
  const penalties = {
    mistakeHundredths: hundredths(mistakePenalty),
    hesitationHundredths: hundredths(hesitationPenalty),
  };
  await tx.orm
    .update(facilities)
    .set({ ...settings, ...penalties })
    .where(eq(facilities.id, id));
  const facility = await facilityOf(tx, caller);
  await checkStaff(tx, facility);
  await checkCircles(tx, facility, now);
  if (facility.type === 'remote') {
    const inPerson = and(eq(circles.facilityId, id), eq(circles.remote, false));
    await lockCircles(tx, inPerson);
    await tx.orm.update(circles).set({ remote: true }).where(inPerson);
  }
  return facility;
}

export const facilityHandlers = {
  createFacility({ database, caller, body, now, options }) {
    // A retry finds its own facility, which takes the latest values.
    if (isMember(caller) && caller.teacher.isAdmin && caller.facility.id === body.id)
      return changeFacility({ database, caller }, (tx, current) => editFacility(tx, current, body, now()));
    return database.transaction(async (tx) => {
      const current = await lockCaller(tx, caller);
      if (current.facility && current.facility.id === body.id) return current.facility;
      if (options.closedToNewFacilities) throw new Refusal('facilities_closed');
      const fields = { ...body, inviteCode: await unusedInviteCode(tx) };
      const [created] = await tx.orm.insert(facilities).values(fields).onConflictDoNothing().returning();
      return admit(tx, current, found(created), true);
    });
  },

  async joinFacility(call) {
    const { database, caller, body } = call;
    const joined = await limitByAccount(call, 'invite', caller.teacher.id, () =>
      database.transaction(async (tx) => {
        const invited = eq(facilities.inviteCode, body.inviteCode);
        const [facility] = await tx.orm.select().from(facilities).where(invited).for('no key update');
        if (!facility) return null;
        const current = await lockCaller(tx, caller);
        return current.facility?.id === facility.id ? current.facility : admit(tx, current, facility, false);
      }),
    );
    if (!joined) throw new Refusal('code_not_found', { field: 'inviteCode' });
    return joined;
  },

  getFacility: async ({ caller }) => caller.facility,

  updateFacility: (call) => changeFacility(call, (tx, caller) => editFacility(tx, caller, call.body, call.now())),

  renewInviteCode: (call) =>
    changeFacility(call, async (tx, { facility }) => ({
      ...facility,
      inviteCode: await replaceInviteCode(tx, facility.id),
    })),

  async getFacilityDay({ database, caller, query, now }) {
    const circleIds = (await circlesHeaded(database, caller, now())).map(({ circle }) => circle.id);
    return readFacilityDay(database, caller.facility.id, circleIds, query.date ?? utcDay(now()));
  },

  ...staffHandlers,
  ...branchHandlers,
  ...levelHandlers,
} satisfies Handlers;
