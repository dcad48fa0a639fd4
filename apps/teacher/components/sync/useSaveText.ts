import { isProblemKey } from '@tasmee/contract/problems';
import { stampDay, stampTime, type Change, type Stamped } from '@tasmee/rules';
import { useAccount } from '@/contexts/SessionContext';
import { useWatched } from '@/hooks/data/useWatched';
import { useText } from '@/hooks/useText';
import { isolate } from '@/services/i18n/bidi';
import { staffName } from '@/services/records/people';
import type { Unsent } from '@/services/store/unsent';
import { hindranceTo } from '@/services/sync/queue';
import { useChangeText } from './useChangeText';

/** Unsent saves in words, from the entries alone: their students may be out of reach. */
export function useSaveText() {
  const { t, format, locale, problem } = useText();
  const linesOf = useChangeText();
  const { store, clock } = useAccount();
  const directory = useWatched(store.directory);
  const circleName = ({ circleId }: Unsent) => directory?.circles.find(({ id }) => id === circleId)?.name;

  function title(entry: Unsent) {
    const type: Change['type'] = entry.resent ? 'reinstate' : entry.change.type;
    const isHearing = type === 'recitation' || type === 'review';
    const key = type === 'mark' ? 'attendance.title' : isHearing ? 'recitation.title' : (`sync.title_${type}` as const);
    return format.line(t(key, { about: entry.student?.gender }), circleName(entry));
  }

  function versionBy({ teacherId, editedAt }: Stamped) {
    const local = clock.stamp(stampTime(editedAt));
    return {
      isOwn: teacherId === store.teacherId,
      name: (directory && staffName(directory, teacherId)) ?? t('common.formerTeacher'),
      when: format.list([format.dayAndMonth(stampDay(local)), local.slice(11, 16)]),
    };
  }

  /** Why it waits or was refused, or whose version won. */
  function reason(entry: Unsent): string {
    const { delivery, student, resent } = entry;
    const about = student?.gender;
    if (delivery.state === 'refused') {
      const { code, message } = delivery;
      if (code === 'not_found') return t(resent ? 'sync.lostInRestore' : 'sync.outOfReach', { about });
      // A rule's refusal is worded again, as the language may have changed since.
      const values = { name: student?.name ?? '', circle: circleName(entry) ?? '' };
      return code !== 'invalid' && isProblemKey(code) ? problem(code, { about, values }) : isolate(message, locale);
    }
    if (!('winner' in delivery)) {
      const hindrance = hindranceTo(store, entry);
      return hindrance ? t(`sync.${hindrance}`, { about }) : '';
    }
    if (!delivery.winner) return t('sync.wonElsewhere');
    const { isOwn, name, when } = versionBy(delivery.winner);
    if (delivery.state === 'superseded') return t(isOwn ? 'sync.wonByYou' : 'sync.wonBy', { name, when });
    return t(isOwn ? 'sync.markedAwayByYou' : 'sync.markedAwayBy', { name, when, about });
  }

  function asMessage(save: readonly Unsent[]): string {
    const day = oneDayOf(save);
    const lines = save.map(({ change, student }) => {
      const who = format.line(student?.name, !day && format.date(change.date));
      return (who && `${who}: `) + linesOf(change, student).join('\n');
    });
    return [format.line(title(save[0]!), day && format.date(day)), ...lines].join('\n');
  }

  return { title, reason, asMessage };
}

/** Null for a save that spans several, such as leave. */
export function oneDayOf(save: readonly Unsent[]): string | null {
  const { date } = save[0]!.change;
  return save.every(({ change }) => change.date === date) ? date : null;
}
