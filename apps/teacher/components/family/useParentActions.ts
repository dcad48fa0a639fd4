import { attendanceOn, dayIn, isAway, type Day } from '@tasmee/rules';
import { Linking } from 'react-native';
import { useDirectory } from '@/contexts/SessionContext';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { phoneNumberIn } from '@/services/family/phone-number';
import { recordOf } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';
import { toast } from '../kit';
import { useShare } from '../shell/useShare';

/** Calling a parent, and telling them of the latest day up to `date`. Both go through the phone's own apps. */
export function useParentActions(student: StudentFile, date: Day) {
  const { t, format } = useText();
  const words = useRecordText();
  const { hijriOffset } = useDirectory().facility;
  const { share } = useShare();
  const number = phoneNumberIn(student.parentContact);

  /** The teacher's note stays out. */
  function dayInWords() {
    const { name, gender: about, history } = student;
    const day = history.days.findLast((each) => each.date <= date && attendanceOn(each)) ?? dayIn([], date);
    const status = attendanceOn(day)?.status;
    const lesson = recordOf(day, 'lesson');
    const result = lesson && words.result(lesson, day, student);
    const heard = [
      ...(result ? [t('family.lesson', { result: format.line(result.title, result.detail) })] : []),
      ...words.reviews(day, student),
    ];
    const homework = words
      .homework(student)
      .map(({ part, portion }) =>
        part === 'lesson'
          ? t('recitation.homework', { portion })
          : t('family.toReview', { part: words.partName(part), portion }),
      );
    return [
      format.line(name, status && t(`attendance.${status}`, { about })),
      format.line(format.date(day.date), format.hijri(day.date, hijriOffset)),
      ...(isAway(day) ? [] : heard.length > 0 ? heard : [t('recitation.notHeard', { about })]),
      ...homework,
    ].join('\n');
  }

  const cannotCall = () => toast(t('family.cannotCall'), { failed: true });
  return {
    /** The name and the contact, a line each, so that a number is not broken. */
    parent: [student.parentName, student.parentContact].filter(Boolean).join('\n'),
    /** Null without a number. */
    call: number ? () => void Linking.openURL(`tel:${number}`).catch(cannotCall) : null,
    shareDay: () => share(dayInWords()),
  };
}
