import type { Student } from '@tasmee/contract';
import { useDirectory } from '@/contexts/SessionContext';
import { useEraseStudent, useRestoreStudent } from '@/hooks/data/useArchive';
import { useToday } from '@/hooks/data/useToday';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
import { NO_TICKS, placeAgain } from '@/services/records/placing';
import type { StudentFile } from '@/services/records/students';
import { RemoveButton } from '../admin/RemoveButton';
import { FormSheet, Notice, Select, toast } from '../kit';
import { PlaceSummary } from './PlaceSummary';
import { LevelSelect } from './StudentFields';
import { useHomes } from './useHomes';
import { useStudentSave, useTrial } from './useStudentSave';

export interface Archived extends Pick<
  Student,
  'id' | 'name' | 'gender' | 'circleId' | 'levelId' | 'levelName' | 'progressPct'
> {
  /** Where the phone still holds them. */
  file?: StudentFile;
}

interface Props {
  student: Archived;
  onRestored: () => void;
  onClose: () => void;
}

export function RestoreSheet({ student, onRestored, onClose }: Props) {
  const { t } = useText();
  const { levels, teacher } = useDirectory();
  const { id, name, gender: about, file } = student;
  const date = useToday();
  const homes = useHomes(about);
  const trial = useTrial();
  const save = useStudentSave(id);
  const restore = useRestoreStudent();
  const erase = useEraseStudent();
  const levelIsGone = !levels.some((level) => level.id === student.levelId);
  const placed = (levelId?: string | null) => (file && levelId ? placeAgain(file, { levelId }, NO_TICKS, trial) : null);

  const form = useForm({
    initial: {
      circleId: (homes.find(({ value }) => value === student.circleId) ?? homes[0])?.value ?? null,
      levelId: null as string | null,
    },
    toBody: ({ circleId, levelId }) => ({ circleId, levelId: levelIsGone ? levelId : undefined }),
    schema: ({ restoreBody, placeWish }) => restoreBody.extend({ levelId: placeWish.shape.levelId }),
    send({ circleId, levelId }) {
      if (!file) return restore.mutateAsync({ id, circleId, levelId, date });
      const move = placed(levelId)?.move;
      return save(move && { type: 'move', ...move }, { type: 'edit', status: 'active', circleId });
    },
    onDone() {
      toast(t('admin.restored', { name, about }));
      onRestored();
      onClose();
    },
  });
  const after = placed(form.values.levelId)?.after;
  return (
    <FormSheet title={name} form={form} submitLabel={t('admin.restore')} onClose={onClose}>
      <Select label={t('student.circle')} options={homes} {...form.bind('circleId')} />
      {levelIsGone && (
        <>
          <Notice tone="warn" text={t('student.levelGone', { name, about })} />
          <LevelSelect {...form.bind('levelId')} />
          {after && <PlaceSummary after={after} />}
        </>
      )}
      {teacher.isAdmin && (
        <RemoveButton
          label={t('admin.erase')}
          question={t('admin.deleteNamed', { name })}
          consequence={t('admin.eraseText', { about })}
          removal={erase}
          id={id}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
