import type { Table } from './sheet';

export type { Table };

/** Each writer is loaded when it is first needed, to keep the server's start quick. */
const FORMATS = {
  xlsx: { type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', load: () => import('./xlsx') },
  csv: { type: 'text/csv; charset=utf-8', load: () => import('./csv') },
};

/** What a route that replies with a file returns. `name` has no extension. */
export async function tableFile(table: Table, format: keyof typeof FORMATS, name: string) {
  const { type, load } = FORMATS[format];
  return { name: `${name}.${format}`, type, bytes: await (await load()).write(table) };
}
