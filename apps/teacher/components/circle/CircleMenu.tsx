import type { Circle } from '@tasmee/contract';
import type { Gender } from '@tasmee/rules';
import { router, type Href } from 'expo-router';
import { useDirectory } from '@/contexts/SessionContext';
import { useServerWrite } from '@/hooks/data/useServer';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { FailureNotice, Row, RowGroup, Sheet } from '../kit';

interface Props {
  circle: Circle;
  students: StudentFile[];
  about: Gender;
  onClose: () => void;
}

/** What a circle needs now and then, out of the way of the daily job. */
export function CircleMenu({ circle, students, about, onClose }: Props) {
  const { t } = useText();
  const { levels } = useDirectory();
  const reviewWeek = useServerWrite((api, reviewOnly: boolean) => api.setReviewWeek(circle.id, { reviewOnly }));
  const setReviewWeek = (reviewOnly: boolean) => () => reviewWeek.mutate(reviewOnly, { onSuccess: onClose });
  const open = (href: Href) => () => {
    onClose();
    router.push(href);
  };
  return (
    <Sheet title={circle.name} onClose={onClose}>
      <RowGroup>
        <Row icon="edit-2" title={t('circle.editTitle')} onPress={open(`/circle/${circle.id}/edit`)} />
        {levels.length > 0 && (
          <Row icon="users" title={t('roster.addMany', { about })} onPress={open(`/circle/${circle.id}/add-many`)} />
        )}
        <Row
          icon="file-text"
          title={t('roster.register')}
          detail={t('roster.registerLine')}
          onPress={open(`/circle/${circle.id}/register`)}
        />
        {students.some(({ reviewOnly }) => !reviewOnly) && (
          <Row
            icon="rotate-ccw"
            title={t('circle.reviewWeekOn', { about })}
            detail={t('circle.reviewWeekOnLine')}
            onPress={setReviewWeek(true)}
          />
        )}
        {students.some(({ reviewOnly }) => reviewOnly) && (
          <Row icon="play" title={t('circle.reviewWeekOff', { about })} onPress={setReviewWeek(false)} />
        )}
        <Row icon="archive" title={t('admin.archive')} onPress={open(`/archive?circle=${circle.id}`)} />
      </RowGroup>
      <FailureNotice error={reviewWeek.error} />
    </Sheet>
  );
}
