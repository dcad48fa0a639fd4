import { writeFileSync } from 'node:fs';
import { measureMushaf } from './measure-mushaf';

writeFileSync(new URL('../src/mushaf/table.generated.json', import.meta.url), JSON.stringify(measureMushaf()) + '\n');
