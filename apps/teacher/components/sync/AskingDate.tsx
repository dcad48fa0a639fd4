import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { usePhone } from '@/contexts/SessionContext';
import { useClockIsInDoubt } from '@/hooks/data/useToday';
import { useText } from '@/hooks/useText';
import { Button, DateField, FailureNotice, Notice, ScreenFrame } from '../kit';

function DateQuestion() {
  const { t } = useText();
  const { clock } = usePhone();
  const earliest = clock.earliestToday();
  const [day, setDay] = useState(clock.today() > earliest ? clock.today() : earliest);
  const telling = useMutation({ mutationFn: () => clock.setToday(day) });
  const footer = <Button label={t('common.continue')} busy={telling.isPending} onPress={() => telling.mutate()} />;
  return (
    <ScreenFrame kind="first" title={t('sync.dateTitle')} footer={footer}>
      <Notice tone="warn" icon="clock" text={t('sync.dateText')} />
      <DateField label={t('sync.dateLabel')} value={day} min={earliest} onChange={setDay} />
      <FailureNotice error={telling.error} />
    </ScreenFrame>
  );
}

/** While the phone's clock cannot be trusted, the question stands in for every screen that would go by its date. */
export const AskingDate = ({ children }: { children: ReactNode }) =>
  useClockIsInDoubt() ? <DateQuestion /> : children;
