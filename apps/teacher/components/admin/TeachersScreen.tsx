import type { Directory } from '@tasmee/contract';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useServerWrite } from '@/hooks/data/useServer';
import { useText } from '@/hooks/useText';
import { staffGender } from '@/services/records/people';
import { Button, FailureNotice, List, Page, Row, Sheet } from '../kit';
import { AdminOnly } from '../shell/Subjects';
import { DeleteButton } from './DeleteButton';
import { InviteCard } from './InviteCard';

type Colleague = Directory['staff'][number];

function TeacherSheet({
  colleague: { id, name, gender: about, isAdmin },
  onClose,
}: {
  colleague: Colleague;
  onClose: () => void;
}) {
  const { t } = useText();
  const { teacher } = useDirectory();
  const role = useServerWrite((api) => api.updateTeacher(id, { isAdmin: !isAdmin }));
  return (
    <Sheet title={name} subtitle={t(isAdmin ? 'settings.admin' : 'settings.teacher', { about })} onClose={onClose}>
      <Button
        kind="soft"
        label={t(isAdmin ? 'admin.unmakeAdmin' : 'admin.makeAdmin', { about })}
        busy={role.isPending}
        onPress={() => role.mutate(undefined, { onSuccess: onClose })}
      />
      <FailureNotice error={role.error} />
      {id !== teacher.id && (
        <DeleteButton
          label={t('admin.removeTeacher', { about })}
          question={t('admin.remove', { name })}
          consequence={t('admin.removeTeacherText', { about })}
          write={(api) => api.removeTeacher(id)}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}

function Teachers() {
  const { t, format } = useText();
  const directory = useDirectory();
  const [open, setOpen] = useState<Colleague | null>(null);
  const detailOf = ({ id, gender: about, isAdmin }: Colleague) =>
    format.line(
      id === directory.teacher.id && t('admin.you'),
      t(isAdmin ? 'settings.admin' : 'settings.teacher', { about }),
      format.list(directory.circles.filter(({ teacherId }) => teacherId === id).map(({ name }) => name)),
    );
  return (
    <Page isList title={t('admin.teachers', { about: staffGender(directory) })}>
      <List
        data={directory.staff}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={InviteCard}
        renderItem={({ item }) => <Row title={item.name} detail={detailOf(item)} onPress={() => setOpen(item)} />}
      />
      {open && <TeacherSheet colleague={open} onClose={() => setOpen(null)} />}
    </Page>
  );
}

export const TeachersScreen = () => <AdminOnly screen={Teachers} />;
