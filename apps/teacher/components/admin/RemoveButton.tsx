import type { UseMutationResult } from '@tanstack/react-query';
import { useText } from '@/hooks/useText';
import { Button, confirm, FailureNotice } from '../kit';

interface Props<Reply> {
  label: string;
  question: string;
  /** What goes, and what stays. */
  consequence?: string;
  removal: UseMutationResult<Reply, Error, string>;
  id: string;
  onDone: () => void;
}

/** Asks first, and shows a refusal beside itself. */
export function RemoveButton<Reply>({ label, question, consequence, removal, id, onDone }: Props<Reply>) {
  const { t } = useText();
  const ask = async () =>
    (await confirm(question, consequence, consequence ? label : t('common.delete'), 'danger')) &&
    removal.mutate(id, { onSuccess: onDone });
  return (
    <>
      <Button kind="danger" label={label} busy={removal.isPending} onPress={() => void ask()} />
      <FailureNotice error={removal.error} />
    </>
  );
}
