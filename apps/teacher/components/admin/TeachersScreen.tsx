import type { Colleague } from '@tasmee/contract';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useText } from '@/hooks/useText';
import { staffGender } from '@/services/records/people';
import { List, ScreenFrame, Row } from '../kit';
import { AdminOnly } from '../shell/Subjects';
import { InviteCard } from './InviteCard';
import { TeacherSheet } from './TeacherSheet';

function Teachers() {
  const { t, format } = useText();
  const directory = useDirectory();
  const { teacher, staff, branches, circles } = directory;
  const [openId, setOpenId] = useState<string | null>(null);
  const open = staff.find(({ id }) => id === openId);
  const namesOf = (list: { name: string }[]) => format.list(list.map(({ name }) => name));

  function detailOf({ id, gender: about, isAdmin, email }: Colleague) {
    const supervised = namesOf(branches.filter(({ supervisorIds }) => supervisorIds.includes(id)));
    const assisted = namesOf(circles.filter(({ assistantIds }) => assistantIds.includes(id)));
    return format.line(
      id === teacher.id && t('admin.you'),
      email,
      t(isAdmin ? 'settings.admin' : 'settings.teacher', { about }),
      namesOf(circles.filter(({ teacherId }) => teacherId === id)),
      supervised && t('admin.supervisorOf', { about, names: supervised }),
      assisted && t('admin.assistantIn', { about, names: assisted }),
    );
  }

  return (
    <ScreenFrame isList title={t('admin.teachers', { about: staffGender(directory) })}>
      <List
        data={staff}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<InviteCard />}
        renderItem={({ item }) => <Row title={item.name} detail={detailOf(item)} onPress={() => setOpenId(item.id)} />}
      />
      {open && <TeacherSheet colleague={open} onClose={() => setOpenId(null)} />}
    </ScreenFrame>
  );
}

export const TeachersScreen = () => <AdminOnly screen={Teachers} />;
