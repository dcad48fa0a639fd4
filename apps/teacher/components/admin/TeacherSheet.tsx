import type { Colleague } from '@tasmee/contract';
import { useDirectory } from '@/contexts/SessionContext';
import { useRemoveTeacher, useUpdateTeacher } from '@/hooks/data/useFacility';
import { useText } from '@/hooks/useText';
import { Button, confirm, FailureNotice, RowGroup, Section, Sheet, SwitchRow, Text } from '../kit';
import { RemoveButton } from './RemoveButton';

function Supervision({ colleague: { id, gender: about, isAdmin } }: { colleague: Colleague }) {
  const { t } = useText();
  const { branches } = useDirectory();
  const update = useUpdateTeacher();
  const offered = branches.filter(({ womenOnly }) => !womenOnly || about === 'female');
  const stored = branches.filter(({ supervisorIds }) => supervisorIds.includes(id)).map((branch) => branch.id);
  const chosen = (update.isPending && update.variables.supervises) || stored;
  const choose = (branchId: string, on: boolean) =>
    update.mutate({ id, supervises: on ? [...chosen, branchId] : chosen.filter((each) => each !== branchId) });
  // An admin oversees every branch anyway.
  if (offered.length === 0 || (isAdmin && stored.length === 0)) return null;
  return (
    <Section title={t('admin.supervises', { about })}>
      <Text variant="detail" colour="quiet">
        {t('admin.supervisesLine', { about })}
      </Text>
      <RowGroup>
        {offered.map((branch) => (
          <SwitchRow
            key={branch.id}
            title={branch.name}
            value={chosen.includes(branch.id)}
            onChange={(on) => choose(branch.id, on)}
          />
        ))}
      </RowGroup>
      <FailureNotice error={update.error} />
    </Section>
  );
}

export function TeacherSheet({ colleague, onClose }: { colleague: Colleague; onClose: () => void }) {
  const { t, format } = useText();
  const { id, name, gender: about, isAdmin, email } = colleague;
  const isSelf = id === useDirectory().teacher.id;
  const [role, removal] = [useUpdateTeacher(), useRemoveTeacher()];
  const roleChange = t(isAdmin ? 'admin.unmakeAdmin' : 'admin.makeAdmin', { about });

  async function changeRole() {
    if (isSelf && !(await confirm(t('admin.stepDownTitle'), t('admin.stepDownText'), t('admin.stepDown'), 'danger')))
      return;
    role.mutate({ id, isAdmin: !isAdmin }, { onSuccess: onClose });
  }

  const subtitle = format.line(t(isAdmin ? 'settings.admin' : 'settings.teacher', { about }), email);
  return (
    <Sheet title={name} subtitle={subtitle} onClose={onClose}>
      <Supervision colleague={colleague} />
      <Button
        kind="soft"
        label={isSelf ? t('admin.stepDown') : roleChange}
        busy={role.isPending}
        onPress={() => void changeRole()}
      />
      <FailureNotice error={role.error} />
      {!isSelf && (
        <RemoveButton
          label={t('admin.removeTeacher', { about })}
          question={t('admin.remove', { name })}
          consequence={t('admin.removeTeacherText', { about })}
          removal={removal}
          id={id}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}
