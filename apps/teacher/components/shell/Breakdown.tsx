import { reloadAppAsync } from 'expo';
import { Emblem, FailureNotice, Page } from '../kit';
import { Appearance } from './Appearance';

/** Stands in for the whole app when it cannot start, or a screen has thrown. */
export function Breakdown({ error }: { error: unknown }) {
  return (
    <Appearance>
      <Page kind="first" title="">
        <Emblem />
        <FailureNotice error={error} onRetry={() => void reloadAppAsync()} />
      </Page>
    </Appearance>
  );
}
