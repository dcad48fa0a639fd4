import { seesStudents, utcDay } from '@tasmee/rules';
import { circlesInReach, reachCircle } from '../access/reach';
import type { Handlers } from '../http/handlers';
import { tableFile } from './file';
import { readRegister } from './read';
import { registerTable } from './table';

export const registerHandlers = {
  async exportRegister(call) {
    const { database, caller, reader, now } = call;
    const { format, date: today = utcDay(now()), ...period } = call.query;
    const { circle } = await reachCircle(database, call, call.params.id, 'manage');
    const register = await database.transaction(
      async (tx) => {
        const reached = await circlesInReach(tx, caller, now(), { closedToo: true });
        const seenCircles = new Set(
          reached.flatMap((each) => (seesStudents(each.circle.access) ? each.circle.id : [])),
        );
        return readRegister(tx, circle, { ...period, today, seenCircles });
      },
      { snapshot: true },
    );
    const table = registerTable(register, { circle, period, facility: caller.facility, locale: reader.locale });
    return tableFile(table, format, `register-${period.from}-${period.to}`);
  },
} satisfies Handlers;
