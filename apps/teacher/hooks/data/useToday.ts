import type { Day } from '@tasmee/rules';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { usePhone } from '@/contexts/SessionContext';

function everyMinuteAndOnReturn(check: () => void) {
  const timer = setInterval(check, 60_000);
  const focus = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    focus.remove();
  };
}

/** Follows the calendar past midnight. A form fixes its day with `useState(today)`. */
export function useToday(): Day {
  const { clock } = usePhone();
  return useSyncExternalStore(everyMinuteAndOnReturn, () => clock.today());
}
