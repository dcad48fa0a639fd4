import { useState } from 'react';
import { useText } from '@/hooks/useText';
import { openNotices } from '@/services/device/notices';
import { Row, RowGroup, Sheet, toast } from '../kit';
import { QuranCredits } from '../page';

export function CreditsRow() {
  const { t, failure } = useText();
  const [open, setOpen] = useState(false);
  const showNotices = () => void openNotices().catch((error: unknown) => toast(failure(error), { failed: true }));
  return (
    <>
      <Row icon="info" title={t('settings.credits')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('settings.credits')} onClose={() => setOpen(false)}>
          <QuranCredits />
          <RowGroup>
            <Row title={t('settings.notices')} detail={t('settings.noticesLine')} onPress={showNotices} />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
