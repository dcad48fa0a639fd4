import type { MarkChange } from '@tasmee/rules';
import { router } from 'expo-router';
import { useAccount } from '@/contexts/SessionContext';
import {
  draftOf,
  partOf,
  sheetDraftKey,
  turnDraftKey,
  type HearingChange,
  type SheetDraft,
  type TurnDraft,
} from '@/services/turn/drafts';

type Reopened = HearingChange | Omit<MarkChange, 'editedAt'>;

/** Opens one save's records in their form with the teacher's own figures, whatever has been stored since. */
export function useReopen(): (changes: readonly Reopened[], circleId: string) => Promise<void> {
  const { values } = useAccount().store;
  const add = <Draft extends object>(key: string, parts: Draft[]) =>
    values.set(key, Object.assign({}, values.get<Draft>(key), ...parts));

  return async (changes, circleId) => {
    const { studentId, date } = changes[0]!;
    const hearings = changes.filter((change) => change.type !== 'mark');
    if (hearings[0]) {
      await add<TurnDraft>(turnDraftKey(studentId, date), hearings.filter(({ deleted }) => !deleted).map(draftOf));
      return router.push(`/student/${studentId}/recite?date=${date}&part=${partOf(hearings[0])}`);
    }
    const marks = changes.filter((change) => change.type === 'mark');
    const picks = marks.map((mark) => ({ [mark.studentId]: (!mark.deleted && mark.status) || null }));
    await add<SheetDraft>(sheetDraftKey(circleId, date), picks);
    router.push(`/circle/${circleId}/attendance?date=${date}`);
  };
}
