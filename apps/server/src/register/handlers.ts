import { reachCircle } from '../access/reach';
import type { Handlers } from '../http/handlers';
import { readRegister } from './read';
import { registerTable } from './table';

const FORMATS = {
  xlsx: { type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', load: () => import('./xlsx') },
  csv: { type: 'text/csv; charset=utf-8', load: () => import('./csv') },
};

export const registerHandlers = {
  async exportRegister(call) {
    const { database, caller, reader } = call;
    const { format, ...period } = call.query;
    const { circle } = await reachCircle(database, call, call.params.id, 'manage');
    const students = await database.transaction((tx) => readRegister(tx, circle, period), { snapshot: true });
    const table = registerTable(students, { circle, period, facility: caller.facility, locale: reader.locale });
    const { type, load } = FORMATS[format];
    return { name: `register-${period.from}-${period.to}.${format}`, type, bytes: await (await load()).write(table) };
  },
} satisfies Handlers;
