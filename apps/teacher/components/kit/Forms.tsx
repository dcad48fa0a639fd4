import { usePreventRemove } from 'expo-router';
import { useDeferredValue, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { useText, type Wording } from '@/hooks/useText';
import { Button } from './Button';
import { confirm } from './Dialogs';
import { useCountedGuard } from './guards';
import { Notice } from './Notice';
import { goBack } from './ScreenFrame';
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

/** Call `leave`, once the changes are saved, to pass the screen's `LeaveGuard` unasked. It leaves only once. */
export function useLeaving() {
  const lowerGuard = useRef<() => void>(null);
  const left = useRef(false);
  function leave(go: () => void = goBack) {
    // With no guard, the screen was closed while its save travelled.
    if (left.current || !lowerGuard.current) return;
    left.current = true;
    lowerGuard.current();
    go();
  }
  return { lowerGuard, leave };
}

interface GuardProps {
  dirty: boolean;
  leaving: ReturnType<typeof useLeaving>;
  /** For a screen that keeps its changes somewhere until then. */
  onDiscard?: () => void;
}

/** Asks before a screen with unsaved changes is left. */
export function LeaveGuard({ dirty, leaving, onDiscard }: GuardProps) {
  const { t } = useText();
  const { lowerGuard, leave } = leaving;
  const [lowered, setLowered] = useState(false);
  // Raising the guard redraws every navigator, so the change that raises it is shown first.
  const guarded = useDeferredValue(dirty) && dirty && !lowered;
  useCountedGuard(dirty && !lowered);
  const allow = usePreventRemove(guarded, ({ repeat }) => {
    void mayDiscard(t).then((discard) => {
      if (!discard) return;
      onDiscard?.();
      leave(repeat);
    });
  });
  useImperativeHandle(lowerGuard, () => () => {
    setLowered(true);
    allow();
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
