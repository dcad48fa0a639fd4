import { useServerWrite, type Api } from '@/hooks/data/useServer';
import { useText } from '@/hooks/useText';
import { Button, confirm, FailureNotice } from '../kit';

interface Props {
  label: string;
  question: string;
  /** What goes, and what stays. */
  consequence?: string;
  write: (client: Api) => Promise<unknown>;
  onDone: () => void;
}

/** Asks first, and shows a refusal beside itself. */
export function DeleteButton({ label, question, consequence, write, onDone }: Props) {
  const { t } = useText();
  const removal = useServerWrite(write);
  const ask = async () =>
    (await confirm(question, consequence, consequence ? label : t('common.delete'), 'danger')) &&
    removal.mutate(undefined, { onSuccess: onDone });
  return (
    <>
      <Button kind="danger" label={label} busy={removal.isPending} onPress={() => void ask()} />
      <FailureNotice error={removal.error} />
    </>
  );
}
