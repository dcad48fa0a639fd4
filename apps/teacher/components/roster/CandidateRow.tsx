import { useDirectory } from '@/contexts/SessionContext';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { RoundButton, Row } from '../kit';
import type { Candidate } from './useEnrolment';

/** Where a student starts unless the list or the teacher says otherwise. */
const USUAL_START = { surah: 114, ayah: 1 };

export function CandidateRow({
  student,
  onStart,
  onToggle,
}: {
  student: Candidate;
  onStart: () => void;
  onToggle: () => void;
}) {
  const { t, format } = useText();
  const words = useRecordText();
  const { levels } = useDirectory();
  const { name, gender, planType, dailyAmount, leftOut } = student;
  const detail = [
    format.line(
      gender && t(`common.${gender}`),
      levels.find(({ id }) => id === student.levelId)?.name,
      planType && !!dailyAmount && t('units.perDay', { amount: format.amount(planType, dailyAmount) }),
      words.ayah(student.start ?? USUAL_START),
    ),
    // Within Arabic text, the parts of a phone number would run backwards.
    format.line(student.parentName, student.parentContact && `\u2066${student.parentContact}\u2069`),
  ];
  return (
    <Row
      title={name}
      icon={leftOut ? 'slash' : undefined}
      detail={leftOut ? t('roster.leftOut', { about: gender }) : detail.filter(Boolean).join('\n')}
      onPress={leftOut ? undefined : onStart}
      trailing={
        <RoundButton
          kind="bare"
          icon={leftOut ? 'rotate-ccw' : 'x'}
          label={t(leftOut ? 'roster.putBack' : 'roster.leaveOut', { name })}
          onPress={onToggle}
        />
      }
    />
  );
}
