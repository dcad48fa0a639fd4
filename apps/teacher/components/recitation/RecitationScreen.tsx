import type { Circle } from '@tasmee/contract';
import type { Day } from '@tasmee/rules';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useCircleStudents } from '@/hooks/data/useStudents';
import { useToday } from '@/hooks/data/useToday';
import { useFormDay } from '@/hooks/useFormDay';
import { useText } from '@/hooks/useText';
import { lessonOf, nextToRecite } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';
import { dayIn } from '@/services/store/unsent';
import { Button, goBack, Notice, Page, RoundButton, Text } from '../kit';
import { WithStudent } from '../shell/Subjects';
import { LessonForm } from './LessonForm';
import { SavedNotice } from './LessonNotices';

interface TurnProps {
  student: StudentFile;
  date: Day;
  onNext: () => void;
  onHold: (student: StudentFile | null) => void;
}

function Turn({ student, date, onNext, onHold }: TurnProps) {
  const { t, format, problem } = useText();
  const today = useToday();
  const lesson = lessonOf(student, date, useDirectory().facility);

  const openDetails = () => router.push(`/student/${student.id}`);
  const heading = {
    title: t('recitation.title'),
    subtitle: format.dayName(date),
    action: <RoundButton icon="user" label={t('circle.details', { name: student.name })} onPress={openDetails} />,
  };

  if (!lesson.saved || lesson.saved.enteredOn === today) {
    return (
      <LessonForm
        student={student}
        date={date}
        lesson={lesson}
        heading={heading}
        onNext={onNext}
        onHold={(hold) => onHold(hold ? student : null)}
      />
    );
  }
  return (
    <Page
      {...heading}
      footer={<Button kind="soft" label={t('circle.details', { name: student.name })} onPress={openDetails} />}
    >
      <Text variant="lead">{student.name}</Text>
      <SavedNotice student={student} day={dayIn(student.history.days, date)} saved={lesson.saved} />
      <Notice icon="lock" text={problem('same_day_only')} />
    </Page>
  );
}

/** Hears one student after another in the same form, which is quicker than opening a screen for each. */
function Hearing({ circle, student: first }: { circle: Circle; student: StudentFile }) {
  const date = useFormDay();
  const students = useCircleStudents(circle.id) ?? [];
  const [currentId, setCurrentId] = useState(first.id);
  const [held, setHeld] = useState<StudentFile | null>(null);
  const student = held ?? students.find(({ id }) => id === currentId) ?? first;
  const followingId = nextToRecite(students, date, student.id)?.id;

  const next = useCallback(() => {
    if (!followingId) return goBack();
    setCurrentId(followingId);
    setHeld(null);
  }, [followingId]);
  return <Turn student={student} date={date} onNext={next} onHold={setHeld} />;
}

export const RecitationScreen = () => <WithStudent screen={Hearing} />;
