import type { AttendanceStatus } from '@tasmee/rules';
import type { Tone } from '@/constants/palette';
import type { IconName } from '../kit';

/** Each status has an icon as well as a colour, as none is told by colour alone. */
export const STATUS_LOOKS: Record<AttendanceStatus, { icon: IconName; tone: Exclude<Tone, 'plain'> }> = {
  present: { icon: 'check', tone: 'good' },
  late: { icon: 'clock', tone: 'warn' },
  absent: { icon: 'x', tone: 'bad' },
  excused: { icon: 'minus-circle', tone: 'calm' },
};
