import type { Branch } from '@tasmee/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useCreateBranch, useDeleteBranch, useUpdateBranch } from '@/hooks/data/useFacility';
import { useForm } from '@/hooks/useForm';
import { useLabels } from '@/hooks/useLabels';
import { useNewId } from '@/hooks/useNewId';
import { useText } from '@/hooks/useText';
import { Button, Field, FormSheet, Notice, ScreenFrame, Row, RowGroup, SwitchRow, NothingToShow } from '../kit';
import { AdminOnly } from '../shell/Subjects';
import { RemoveButton } from './RemoveButton';

function BranchSheet({ branch, onClose }: { branch?: Branch; onClose: () => void }) {
  const { t } = useText();
  const { type } = useDirectory().facility;
  const id = useNewId();
  const [create, update, removal] = [useCreateBranch(), useUpdateBranch(), useDeleteBranch()];
  const form = useForm({
    initial: { name: branch?.name ?? '', womenOnly: branch?.womenOnly ?? false },
    schema: ({ createBranchBody }) => createBranchBody,
    send: (body) => create.mutateAsync({ ...body, id }),
    update: branch && ((changes) => update.mutateAsync({ ...changes, id: branch.id })),
    onDone: onClose,
  });
  const { error, ...womenOnly } = form.bind('womenOnly');
  return (
    <FormSheet title={t(branch ? 'admin.editBranch' : 'admin.addBranch')} form={form} onClose={onClose}>
      <Field kind="name" label={t('admin.branchName')} onSubmitEditing={form.submit} {...form.bind('name')} />
      {(type !== 'womens_centre' || branch?.womenOnly) && (
        <RowGroup>
          <SwitchRow title={t('admin.womenOnly')} detail={t('admin.womenOnlyLine')} {...womenOnly} />
        </RowGroup>
      )}
      {!!error && <Notice tone="bad" text={error} />}
      {branch && (
        <RemoveButton
          label={t('admin.deleteBranch')}
          question={t('admin.deleteNamed', { name: branch.name })}
          removal={removal}
          id={branch.id}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}

function Branches() {
  const { t, format } = useText();
  const labels = useLabels();
  const { branches } = useDirectory();
  const { first } = useLocalSearchParams<{ first?: string }>();
  const [editing, setEditing] = useState<{ branch?: Branch } | null>(null);
  const footer = (
    <>
      <Button
        kind={first && branches.length > 0 ? 'soft' : 'main'}
        icon="plus"
        label={t('admin.addBranch')}
        onPress={() => setEditing({})}
      />
      {!!first && (
        <Button
          kind={branches.length > 0 ? 'main' : 'soft'}
          label={t('common.continue')}
          onPress={() => router.replace('/')}
        />
      )}
    </>
  );
  return (
    <ScreenFrame title={t('admin.branches')} footer={footer}>
      {branches.length === 0 ? (
        <NothingToShow icon="map-pin" text={t('admin.noBranches')} />
      ) : (
        <RowGroup>
          {branches.map((branch) => (
            <Row
              key={branch.id}
              title={branch.name}
              detail={format.line(
                branch.womenOnly && t('admin.womenOnly'),
                branch.supervisorIds.length > 0 &&
                  t('admin.supervisedBy', {
                    names: format.list(branch.supervisorIds.flatMap((id) => labels.teacher(id) ?? [])),
                  }),
              )}
              onPress={() => setEditing({ branch })}
            />
          ))}
        </RowGroup>
      )}
      {editing && <BranchSheet branch={editing.branch} onClose={() => setEditing(null)} />}
    </ScreenFrame>
  );
}

export const BranchesScreen = () => <AdminOnly screen={Branches} />;
