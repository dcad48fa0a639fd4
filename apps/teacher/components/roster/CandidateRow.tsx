import { StyleSheet } from 'react-native';
import { useText } from '@/hooks/useText';
import { Column, Notice, RoundButton, Row } from '../kit';
import type { Candidate } from './useEnrolment';
import { usePlaceWords } from './usePlaceWords';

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
  const place = usePlaceWords(student);
  const { name, gender, planType, dailyAmount, leftOut } = student;
  const detail = [
    format.line(
      gender && t(`common.${gender}`),
      place?.level,
      planType && !!dailyAmount && t('units.perDay', { amount: format.amount(planType, dailyAmount) }),
      place?.start,
    ),
    place?.learning,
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
