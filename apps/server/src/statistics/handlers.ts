import { periodEnding, utcDay } from '@tasmee/rules';
import { reachCircle } from '../access/reach';
import type { Handlers } from '../http/handlers';
import { tableFile } from '../register/file';
import { readStatistics } from './circle';
import { overviewTable } from './export';
import { readOverview } from './overview';

export const statisticsHandlers = {
  async getStatistics(call) {
    const { database, caller, query, now } = call;
    const { circle } = await reachCircle(database, call, call.params.id, 'see');
    const period = periodEnding(query.to ?? utcDay(now()), Number(query.days));
    return database.transaction((tx) => readStatistics(tx, caller.facility, circle, period), { snapshot: true });
  },

  getOverview: readOverview,

  async exportOverview(call) {
    const { from, to, format } = call.query;
    return tableFile(await overviewTable(call, await readOverview(call)), format, `circles-${from}-${to}`);
  },
} satisfies Handlers;
