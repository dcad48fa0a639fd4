import { isProblemKey } from '@tasmee/contract/problems';
import { blankDay, stampDay, stampTime } from '@tasmee/rules';
import { useAccount, usePhone } from '@/contexts/SessionContext';
import { useWatched } from '@/hooks/data/useWatched';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { isolate } from '@/services/i18n/bidi';
import { staffName } from '@/services/records/people';
import type { Unsent } from '@/services/store/unsent';

/** Unsent saves in words, from the entries alone: their students may be out of reach. */
export function useSaveText() {
  const { t, format, locale, problem } = useText();
  const words = useRecordText();
  const { clock } = usePhone();
  const { store } = useAccount();
  const directory = useWatched(store.directory);

  function heading({ kind, date, student }: Unsent) {
    const circle = directory?.circles.find(({ id }) => id === student.circleId);
    const what = t(kind === 'mark' ? 'attendance.title' : 'recitation.title');
    return { title: format.line(what, circle?.name), day: format.dayName(date) };
  }

  function content(entry: Unsent): string[] {
    const { student, date } = entry;
    if (entry.kind === 'mark') return [t(`attendance.${entry.record.status}`, { about: student.gender })];
    const { record } = entry;
    if (record.deleted) return [t('sync.removed')];
    const { title, detail, reviews } = words.result(record, blankDay(date), student);
    const { mistakes, hesitations } = record;
    const slips = mistakes + hesitations > 0 ? t('sync.slips', { mistakes, hesitations }) : '';
    return [format.line(title, detail), slips, ...reviews, isolate(record.note, locale)].filter(Boolean);
  }

  /** Why it was refused, or whose version won. */
  function reason({ delivery, student, resent }: Unsent): string {
    if (delivery.state === 'pending') return '';
    if (delivery.state === 'refused') {
      const { code, message } = delivery;
      const about = student.gender;
      if (code === 'not_found') return t(resent ? 'sync.lostInRestore' : 'sync.outOfReach', { about });
      // A rule's refusal is worded again, as the language may have changed since.
      return code !== 'invalid' && isProblemKey(code) ? problem(code, { about }) : isolate(message, locale);
    }
    const { teacherId, editedAt } = delivery.winner;
    const local = clock.stamp(stampTime(editedAt));
    const when = format.list([format.dayAndMonth(stampDay(local)), local.slice(11, 16)]);
    if (teacherId === store.teacherId) return t('sync.wonByYou', { when });
    return t('sync.wonBy', { when, name: (directory && staffName(directory, teacherId)) ?? t('common.formerTeacher') });
  }

  function asMessage(save: readonly Unsent[]): string {
    const { title } = heading(save[0]!);
    const lines = save.map((entry) => `${isolate(entry.student.name, locale)}: ${content(entry).join('\n')}`);
    return [format.line(title, format.date(save[0]!.date)), ...lines].join('\n');
  }

  return { heading, content, reason, asMessage };
}
