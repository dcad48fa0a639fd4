import type { Outcome, Part } from '@/services/records/lesson';
import type { IconName } from '../kit';

export const PART_ICONS: Record<Part, IconName> = { lesson: 'bookmark', recent: 'rotate-ccw', older: 'layers' };

export const OUTCOME_LOOKS: Record<Outcome, { icon: IconName; tone: 'good' | 'warn' }> = {
  passed: { icon: 'check-circle', tone: 'good' },
  repeat: { icon: 'repeat', tone: 'warn' },
  unprepared: { icon: 'slash', tone: 'warn' },
};
