import type { Circle } from '@tasmee/contract';
import { router } from 'expo-router';
import { useState } from 'react';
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

/** Hears one student after another on the same screen, which is quicker than opening a screen for each. */
function Hearing({ circle, student: first }: { circle: Circle; student: StudentFile }) {
  const { t, format, problem } = useText();
  const { facility } = useDirectory();
  const date = useFormDay();
  const today = useToday();
  const students = useCircleStudents(circle.id) ?? [];
  const [currentId, setCurrentId] = useState(first.id);
  const [held, setHeld] = useState<StudentFile | null>(null);
  const student = held ?? students.find(({ id }) => id === currentId) ?? first;
  const lesson = lessonOf(student, date, facility);

  function next() {
    const following = nextToRecite(students, date, student.id);
    if (!following) return goBack();
    setCurrentId(following.id);
    setHeld(null);
  }

  const openDetails = () => router.push(`/student/${student.id}`);
  const heading = {
    title: t('recitation.title'),
    subtitle: format.dayName(date),
    action: <RoundButton icon="user" label={t('circle.details', { name: student.name })} onPress={openDetails} />,
  };

  if (!lesson.saved || lesson.saved.enteredOn === today) {
    return (
      <LessonForm
        key={student.id}
        student={student}
        date={date}
        lesson={lesson}
        heading={heading}
        onNext={next}
        onHold={(hold) => setHeld(hold ? student : null)}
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

export const RecitationScreen = () => <WithStudent screen={Hearing} />;
