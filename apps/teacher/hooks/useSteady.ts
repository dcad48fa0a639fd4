import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for a component's life, which calls the latest `handler`. A new handler alone then redraws nothing. */
export function useSteady<Input = void>(handler: (input: Input) => unknown): (input: Input) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((input) => void latest.current(input), []);
}
