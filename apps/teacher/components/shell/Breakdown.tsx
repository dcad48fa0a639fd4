import { reloadAppAsync } from 'expo';
import { Emblem, FailureNotice, ScreenFrame } from '../kit';
import { Appearance } from './Appearance';

/** Stands in for the whole app when it cannot start, or a screen has thrown. */
export function Breakdown({ error }: { error: unknown }) {
  return (
    <Appearance>
      <ScreenFrame kind="first" title="">
        <Emblem />
        <FailureNotice error={error} onRetry={() => void reloadAppAsync()} />
      </ScreenFrame>
    </Appearance>
  );
}
