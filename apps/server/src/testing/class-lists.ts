import { readClassList } from '../roster/read';

const levels = [
  { id: 'first', name: 'جزء عمّ' },
  { id: 'second', name: 'Juz 29' },
];

export const read = (list, gender?) =>
  readClassList(Buffer.from(list), { levels, levelsFollow: null, juzOrder: [] }, gender);
export const studentsOf = async (list) => (await read(list)).students.map(({ row: _, ...student }) => student);
export const namesOf = async (list) => (await read(list)).students.map(({ name }) => name);
export const skipsOf = async (list) => (await read(list)).skipped.map(({ row, skip }) => [row, skip.key]);
