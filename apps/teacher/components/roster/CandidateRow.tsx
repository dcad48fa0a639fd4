import { StyleSheet } from 'react-native';
import { useDirectory } from '@/contexts/SessionContext';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { Column, Notice, RoundButton, Row } from '../kit';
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
    format.line(student.parentName, student.parentContact),
  ];
  const warning = student.lacksUnit ? t('roster.needsUnit', { amount: dailyAmount, about: gender }) : student.warning;
  return (
    <Column gap={0}>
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
      {!leftOut && !!warning && (
        <Column style={styles.warning}>
          <Notice tone="warn" text={warning} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ warning: { paddingBottom: 12 } });
