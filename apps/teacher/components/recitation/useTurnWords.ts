import { useAccount } from '@/contexts/SessionContext';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { notificationsAreOn } from '@/services/push';
import { readStudent, type StudentFile } from '@/services/records/students';
import type { Fault, Question, Saving } from '@/services/turn/saving';
import type { Task } from '@/services/turn/task';
import { confirm } from '../kit';

/** What the teacher is asked before a save, and told after it. */
export function useTurnWords() {
  const { t, format, problem } = useText();
  const words = useRecordText();
  const account = useAccount();

  async function homeworkOf(studentId: string) {
    const student = await readStudent(account.store, studentId);
    const parts = student ? words.homework(student) : [];
    return parts.map(({ part, portion }) =>
      part === 'lesson' ? portion : `${t(`recitation.short_${part}`)}: ${portion}`,
    );
  }

  async function praiseLine(praise: Saving['praise']) {
    if (praise === 'withheld') return t('recitation.praiseWithheld');
    return praise === 'sent' && !(await notificationsAreOn(account)) && t('chat.praiseInChatOnly');
  }

  return {
    fault({ fault }: Fault, { student }: Task): string {
      if (fault === 'nothing') return t('recitation.nothingEntered', { about: student.gender });
      return fault === 'note' ? problem('note_length') : t('common.checkFields');
    },

    agreesTo(question: Question, student: StudentFile): Promise<boolean> {
      if (question.ask === 'moves') {
        const lessons = question.lessons.map(({ date, range }) =>
          format.line(format.dayName(date), words.range(range)),
        );
        const text = [t('recitation.movesText'), ...lessons].join('\n');
        return confirm(t('recitation.movesTitle'), text, t('recitation.movesAction'));
      }
      if (question.ask === 'less') {
        const { title, detail } = words.result(question.saved, undefined, student);
        const text = t('recitation.lessText', {
          part: words.partName(question.part),
          result: format.line(title, detail),
        });
        return confirm(t('recitation.lessTitle'), text, t('recitation.lessAction'), 'danger');
      }
      const amount = words.inUnit(question.pages, student.course);
      return confirm(t(`recitation.${question.ask}Title`, { amount }), undefined, t('recitation.muchAction'));
    },

    /** The homework comes with the save that ends the turn. */
    async saved({ id, name }: StudentFile, { parts, praise }: Saving, endsTurn: boolean): Promise<string> {
      const heard = format.list(parts.map(words.partName));
      const portions = endsTurn ? await homeworkOf(id) : [];
      const homework = portions.length > 0 ? t('recitation.homework', { portion: portions.join('\n') }) : '';
      const lead = t(endsTurn || !heard ? 'recitation.savedFor' : 'recitation.partSaved', { part: heard, name });
      return [`${lead} ${homework}`.trim(), await praiseLine(praise)].filter(Boolean).join('\n');
    },
  };
}
