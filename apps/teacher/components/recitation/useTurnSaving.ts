import { dayIn } from '@tasmee/rules';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useAccount } from '@/contexts/SessionContext';
import { useSaver } from '@/hooks/data/useSaves';
import { useJudging } from '@/hooks/data/useStudents';
import type { KeptDraft } from '@/hooks/useDraft';
import { usePreview } from '@/hooks/useScreens';
import { useText } from '@/hooks/useText';
import {
  firstPart,
  isOnRoll,
  nextToRecite,
  partsOn,
  PARTS,
  recordOf,
  roundFrom,
  type Outcome,
  type Part,
} from '@/services/records/lesson';
import { readCircle, type StudentFile } from '@/services/records/students';
import type { HearingChange, TurnDraft } from '@/services/turn/drafts';
import { savingOf, storedChange, undoing, type Fault } from '@/services/turn/saving';
import { taskOf, type Task } from '@/services/turn/task';
import { confirm, goBack, toast } from '../kit';
import { useTurnWords } from './useTurnWords';

export interface Place {
  studentId: string;
  part: Part;
}

interface Turning {
  task: Task;
  students: readonly StudentFile[];
  kept: KeptDraft<TurnDraft>;
  onPlace: (place: Place) => void;
  onHold: (student: StudentFile | null) => void;
  /** Says why a part was not saved. */
  onStop: (place: Place, reason: string) => void;
}

/** The ways that a part of a turn ends: saved, skipped or removed. */
export function useTurnSaving({ task, students: shown, kept, onPlace, onHold, onStop }: Turning) {
  const { t, failure } = useText();
  const words = useTurnWords();
  const { store, clock } = useAccount();
  const judging = useJudging();
  const saveChanges = useSaver();
  const preview = usePreview();
  const isOpen = useRef(false);
  const busy = useRef(false);
  /** The save that is still being written, while the next part already shows. False if it fails. */
  const writing = useRef<Promise<boolean>>(undefined);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const { date, part } = task;
  const { id: studentId, name } = task.student;
  const here = { studentId, part };
  const draft = kept.draft ?? {};
  const bringBack = () => kept.restore((since) => ({ ...draft, ...since }));

  /** Ends the part once, and on the records as the last save leaves them. */
  async function once(end: (student: StudentFile, students: readonly StudentFile[]) => Promise<void> | void) {
    if (busy.current) return;
    busy.current = true;
    const earlier = writing.current;
    const run = async () => {
      if (earlier && !(await earlier)) return;
      const students = earlier ? await readCircle(store, task.student.circleId) : shown;
      await end(students.find(({ id }) => id === studentId) ?? task.student, students);
    };
    await run().catch((error: unknown) => onStop(here, failure(error)));
    busy.current = false;
  }

  function nextStudent(students: readonly StudentFile[]): Place | undefined {
    // A teacher who hears one who was enrolled later is copying in an old register, and wants them all.
    const roll = task.student.enrolledOn > date ? students : students.filter((each) => isOnRoll(each, date));
    const next = nextToRecite(roll, date, studentId);
    return next && { studentId: next.id, part: firstPart(next, date) };
  }

  function moveTo(place: Place | undefined) {
    Keyboard.dismiss();
    if (place) onPlace(place);
    else if (isOpen.current) goBack();
  }

  function undoAction(changes: HearingChange[], returns: boolean) {
    async function undo() {
      await saveChanges(changes);
      bringBack();
      toast(t('recitation.undone', { name }));
      if (isOpen.current) onPlace(here);
      else if (returns) router.push(`/student/${studentId}/recite?date=${date}&part=${part}`);
    }
    const onPress = () => void undo().catch((error: unknown) => toast(failure(error), { failed: true }));
    return { label: t('common.undo'), onPress };
  }

  /** The next part or student shows at once. With neither, the form closes when the save is safe. */
  async function write(changes: HearingChange[], next: Place | undefined, report: () => Promise<void> | void) {
    function fail(error: unknown) {
      void preview(null);
      bringBack();
      onHold(null);
      const reason = next ? t('recitation.notSavedFor', { name, reason: failure(error) }) : failure(error);
      if (isOpen.current) onStop(here, reason);
      else toast(reason, { failed: true });
      return false;
    }
    if (!next) await preview('below');
    kept.handOver();
    if (next) {
      kept.clearShown();
      moveTo(next);
    } else onHold(task.student);
    const written = saveChanges(changes, { clears: kept.key }).then(() => true, fail);
    writing.current = written;
    const done = written.then((isSaved) => {
      writing.current = undefined;
      if (isSaved && !next) moveTo(undefined);
      return isSaved ? report() : undefined;
    });
    if (!next) await done;
  }

  const stopAt = (fault: Fault) => onStop({ studentId, part: fault.part }, words.fault(fault, task));

  /** `chosen` is Repeat or Not prepared, for the open part. */
  const save = (then: 'next' | 'close', chosen?: Outcome) =>
    void once(async (student, students) => {
      const now = clock.now();
      const open = student === task.student ? task : taskOf(student, date, part, judging);
      const saving = savingOf(draft, { open, chosen, judging: { ...judging, now }, now: clock.stamp(now) });
      if ('fault' in saving) return stopAt(saving);
      for (const question of saving.questions) if (!(await words.agreesTo(question, student))) return;

      const day = dayIn(student.history.days, date);
      const owed = partsOn(student, date).filter((each) => !saving.parts.includes(each) && !recordOf(day, each));
      const nextPart = roundFrom(PARTS, PARTS.indexOf(part)).find((each) => owed.includes(each));
      const stays = then === 'next' && nextPart;
      const next = then === 'close' ? undefined : stays ? { studentId, part: nextPart } : nextStudent(students);
      if (saving.changes.length === 0) {
        kept.change(undefined);
        if (saving.keptPassed) toast(t('recitation.firstPartStays', { name, about: student.gender }));
        return moveTo(next);
      }
      // Taking a forgotten lesson back would not move the later ones back with it.
      const isFinal = saving.questions.some(({ ask }) => ask === 'moves');
      const action = isFinal ? undefined : undoAction(undoing(student, saving.changes), then === 'next');
      await write(saving.changes, next, async () => toast(await words.saved(student, saving, !stays), { action }));
    });

  const remove = () =>
    void once(async (student) => {
      if (!(await confirm(t('recitation.removeTitle'), undefined, t('recitation.remove'), 'danger'))) return;
      const changes = [{ ...storedChange(student, date, part)!, deleted: true }];
      const action = undoAction(undoing(student, changes), false);
      await write(changes, undefined, () => toast(t('recitation.removed', { name }), { action }));
    });

  return { save, remove, skip: () => void once((_, students) => moveTo(nextStudent(students))) };
}
