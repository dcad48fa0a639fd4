import { heardOn, isSameAyah, isSamePassage, reviewOfPage, reviewsOn, type WordMark } from '@tasmee/rules';
import { useMemo } from 'react';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { Button, toast } from '../kit';
import { PageScreen } from '../page';
import { WithStudent } from '../shell/Subjects';
import { useStudentAction } from './useStudentSave';

/** The latest mark on each word of the places that are still weak. */
function openMarks({ history, tally }: StudentFile): WordMark[] {
  const marks = history.days
    .flatMap((day) => [heardOn(day), ...reviewsOn(day)].flatMap((record) => record?.marks ?? []))
    .filter((mark) => tally.weakPlaces.some((place) => isSameAyah(place, mark) && place.words.includes(mark.word)));
  return [...new Map(marks.map((mark) => [`${mark.surah}:${mark.ayah}:${mark.word}`, mark])).values()];
}

function GiveReview({ student, page }: { student: StudentFile; page: number }) {
  const { t } = useText();
  const words = useRecordText();
  const give = useStudentAction(student.id);
  const { givenReview } = student.tally;
  const review = reviewOfPage(student.tally, page);
  const isGiven = !!review && !!givenReview && isSamePassage(givenReview, review);
  const tell = () =>
    toast(
      review && !isGiven ? t('student.reviewGiven', { portion: words.range(review) }) : t('student.reviewTakenBack'),
    );
  return (
    <Button
      compact
      fills
      kind={isGiven ? 'soft' : 'main'}
      icon="refresh-cw"
      label={t(isGiven ? 'student.takeBackReview' : 'student.giveReview')}
      disabled={!review}
      busy={!!give.pending}
      onPress={() => give.mutate({ type: 'weak_page', review: isGiven ? null : review }, tell)}
    />
  );
}

function MarkedPage({ student }: { student: StudentFile }) {
  const marks = useMemo(() => openMarks(student), [student]);
  return (
    <PageScreen
      title={student.name}
      marks={marks}
      weak={student.tally.weakPlaces}
      action={(page) => <GiveReview student={student} page={page} />}
    />
  );
}

export const StudentPageScreen = () => <WithStudent screen={MarkedPage} />;
