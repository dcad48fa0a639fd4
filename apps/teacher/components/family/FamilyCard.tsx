import { router } from 'expo-router';
import { useToday } from '@/hooks/data/useToday';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { Button, Row, RowGroup } from '../kit';
import { useParentActions } from './useParentActions';

/** On a student's page: the parent, and what the teacher can pass on to them. */
export function FamilyCard({ student }: { student: StudentFile }) {
  const { t } = useText();
  const { parent, call, shareDay } = useParentActions(student, useToday());
  const { id, name, circleId } = student;
  return (
    <RowGroup>
      {!!parent && (
        <Row
          icon="user"
          title={t('family.parent')}
          detail={parent}
          trailing={
            call && (
              <Button
                compact
                kind="soft"
                icon="phone"
                label={t('family.call')}
                spoken={t('family.callParentOf', { name })}
                onPress={call}
              />
            )
          }
        />
      )}
      <Row icon="share-2" title={t('family.shareDay')} onPress={shareDay} />
      <Row
        icon="printer"
        title={t('family.report')}
        onPress={() => router.push(`/circle/${circleId}/report?student=${id}`)}
      />
    </RowGroup>
  );
}
