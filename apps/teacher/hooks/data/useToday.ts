import type { Day } from '@tasmee/rules';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { usePhone } from '@/contexts/SessionContext';
import type { Clock } from '@/services/sync/clock';
import { useWatched } from './useWatched';

function everyMinuteAndOnReturn(check: () => void) {
  const timer = setInterval(check, 60_000);
  const focus = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    focus.remove();
  };
}

function useClock<Value>(read: (clock: Clock) => Value): Value {
  const { clock } = usePhone();
  useWatched(clock.revision);
  return useSyncExternalStore(everyMinuteAndOnReturn, () => read(clock));
}

/** Follows the calendar past midnight. A form fixes its day with `useState(today)`. */
export const useToday = (): Day => useClock((clock) => clock.today());

export const useClockIsInDoubt = (): boolean => useClock((clock) => clock.isInDoubt());
