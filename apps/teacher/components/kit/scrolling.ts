import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type { ScrollViewInstance, ViewProps } from 'react-native';

export interface ScrollingProps {
  contentStyle: ViewProps['style'];
  footer: ReactNode;
  subject?: string;
  children: ReactNode;
}

/** A ref for a scroll view that returns to its top when its subject changes. */
export function useTopOnChange<Scroller extends Pick<ScrollViewInstance, 'scrollTo'>>(subject?: string) {
  const scroller = useRef<Scroller>(null);
  const shown = useRef(subject);
  useLayoutEffect(() => {
    if (shown.current !== subject) scroller.current?.scrollTo({ y: 0, animated: false });
    shown.current = subject;
  }, [subject]);
  return scroller;
}
