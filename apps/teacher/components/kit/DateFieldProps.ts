import type { Day } from '@tasmee/rules';
import type { Labelling } from './Field';

export interface DateFieldProps extends Labelling {
  value: Day;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
}
