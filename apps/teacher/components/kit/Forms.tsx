import { usePreventRemove } from 'expo-router';
import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { useText, type Wording } from '@/hooks/useText';
import { Button } from './Button';
import { confirm } from './Dialogs';
import { Notice } from './Notice';
import { goBack } from './Page';
import { Sheet } from './Sheet';

interface Submittable {
  submit: () => Promise<void>;
  busy: boolean;
  dirty: boolean;
  problem?: string;
  hasFieldErrors: boolean;
}

/** A form's main button, under whatever stopped it. */
export function Submit({ form, label }: { form: Submittable; label?: string }) {
  const { t } = useText();
  const problem = form.problem ?? (form.hasFieldErrors && t('common.checkFields'));
  return (
    <>
      {!!problem && <Notice tone="bad" text={problem} />}
      <Button label={label ?? t('common.save')} busy={form.busy} onPress={() => void form.submit()} />
    </>
  );
}

export const mayDiscard = (t: Wording['t']) =>
  confirm(t('common.discardTitle'), t('common.discardText'), t('common.discard'), 'danger');

/** Asks before a screen with unsaved changes is left. Call the result, once they are saved, to leave without asking. */
export function useLeaving() {
  const [leave, setLeave] = useState<(() => void) | null>(null);
  const left = useRef(false);
  useEffect(() => {
    if (!leave || left.current) return;
    left.current = true;
    leave();
  }, [leave]);
  return { isLeaving: leave !== null, leave: (go: () => void = goBack) => setLeave(() => go) };
}

export function LeaveGuard({ dirty, leaving }: { dirty: boolean; leaving: ReturnType<typeof useLeaving> }) {
  const { t } = useText();
  // Raising the guard redraws every navigator, so the change that raises it is shown first.
  const guarded = useDeferredValue(dirty) && dirty && !leaving.isLeaving;
  usePreventRemove(guarded, ({ repeat }) => {
    void mayDiscard(t).then((discard) => discard && leaving.leave(repeat));
  });
  return null;
}

interface SheetProps {
  title: string;
  subtitle?: string;
  form: Submittable;
  submitLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({ form, submitLabel, onClose, children, ...heading }: SheetProps) {
  const { t } = useText();
  const close = async () => (!form.dirty || (await mayDiscard(t))) && onClose();
  return (
    <Sheet {...heading} onClose={() => void close()} footer={<Submit form={form} label={submitLabel} />}>
      {children}
    </Sheet>
  );
}
