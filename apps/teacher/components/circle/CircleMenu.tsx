import type { Circle } from '@tasmee/contract';
import { managesStudents, type Day, type Gender } from '@tasmee/rules';
import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useSaveChanges } from '@/hooks/data/useSaves';
import { useCircleState } from '@/hooks/data/useStudents';
import { useToday } from '@/hooks/data/useToday';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { Row, RowGroup, Sheet } from '../kit';
import { useAction } from '../shell/useAction';
import { ReviewPlanSheet } from '../student/ReviewPlanSheet';
import { CancelLessonSheet } from './CancelLessonSheet';

interface Props {
  circle: Circle;
  students: StudentFile[];
  date: Day;
  about: Gender;
  onClose: () => void;
}

/** What a circle needs now and then, out of the way of the daily job. A cover can only cancel a lesson. */
export function CircleMenu({ circle: { id, name, access }, students, date, about, onClose }: Props) {
  const { t } = useText();
  const { levels } = useDirectory();
  const today = useToday();
  const save = useAction(useSaveChanges());
  const inReviewWeek = !!useCircleState(id).reviewWeek?.on;
  const [sheet, setSheet] = useState<'cancel' | 'plan'>();
  const open = (href: Href) => () => {
    onClose();
    router.push(href);
  };

  const cancelling = <CancelLessonSheet circleId={id} date={date} onClose={onClose} />;
  if (!managesStudents(access)) return cancelling;
  return (
    <Sheet title={name} onClose={onClose}>
      <RowGroup>
        {students.length > 0 && (
          <Row
            icon="layers"
            title={t('circle.reviewPlan', { about })}
            detail={t('circle.reviewPlanLine')}
            onPress={() => setSheet('plan')}
          />
        )}
        <Row
          icon={inReviewWeek ? 'play' : 'rotate-ccw'}
          title={t(inReviewWeek ? 'circle.reviewWeekOff' : 'circle.reviewWeekOn', { about })}
          detail={t(inReviewWeek ? 'circle.reviewWeekOffLine' : 'circle.reviewWeekOnLine')}
          onPress={() => save.mutate([{ type: 'review_week', circleId: id, date: today, on: !inReviewWeek }], onClose)}
        />
        <Row
          icon="slash"
          title={t('circle.cancelLesson')}
          detail={t('circle.cancelLine')}
          onPress={() => setSheet('cancel')}
        />
      </RowGroup>
      <RowGroup>
        <Row icon="edit-2" title={t('circle.editTitle')} onPress={open(`/circle/${id}/edit`)} />
        {levels.length > 0 && (
          <Row icon="users" title={t('roster.addMany', { about })} onPress={open(`/circle/${id}/add-many`)} />
        )}
        <Row
          icon="file-text"
          title={t('roster.register')}
          detail={t('roster.registerLine')}
          onPress={open(`/circle/${id}/register`)}
        />
        <Row
          icon="printer"
          title={t('family.reports')}
          detail={t('family.reportsLine')}
          onPress={open(`/circle/${id}/report`)}
        />
        <Row icon="archive" title={t('admin.archive')} onPress={open(`/archive?circle=${id}`)} />
      </RowGroup>
      {sheet === 'cancel' && cancelling}
      {sheet === 'plan' && <ReviewPlanSheet students={students} onClose={onClose} />}
    </Sheet>
  );
}
