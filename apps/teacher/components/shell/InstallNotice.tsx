import { useState } from 'react';
import { useWatched } from '@/hooks/data/useWatched';
import { useText } from '@/hooks/useText';
import { installOffer, storageIsAtRisk } from '@/services/device/storage';
import { Button, Notice } from '../kit';

/** Leads to installing where a browser will not promise to keep the records. It may come late, so it goes last on a page. */
export function InstallNotice() {
  const { t } = useText();
  const offer = useWatched(installOffer);
  const [explained, setExplained] = useState(false);
  if (!useWatched(storageIsAtRisk)) return null;
  const showsSteps = explained && !offer;
  return (
    <Notice icon="download" text={t(showsSteps ? 'common.installSteps' : 'common.mayClear')}>
      {!showsSteps && (
        <Button
          compact
          kind="outline"
          label={t('common.install')}
          onPress={offer?.accept ?? (() => setExplained(true))}
        />
      )}
    </Notice>
  );
}
