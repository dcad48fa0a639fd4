import type { Day, Gender } from '@tasmee/rules';
import { useState } from 'react';
import { useText } from '@/hooks/useText';
import { isOnRoll } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';
import { Button } from '../kit';

/** A day's students, and a button that adds those who were enrolled after it, for a register that is copied in late. */
export function useRoll(students: StudentFile[], date: Day, about: Gender) {
  const { t } = useText();
  const [showsAll, setShowsAll] = useState(false);
  const roll = showsAll ? students : students.filter((student) => isOnRoll(student, date));
  const later = students.length - roll.length;
  const showLater =
    later > 0 ? (
      <Button
        kind="bare"
        icon="user-plus"
        label={t('attendance.showLater', { later, about })}
        onPress={() => setShowsAll(true)}
      />
    ) : null;
  return { roll, showLater };
}
