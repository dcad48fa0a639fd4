import { useEffect, type ReactNode } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { useTopOnChange, type ScrollingProps } from './scrolling';

export { View as AboveKeyboard } from 'react-native';

/** Safari slides its keyboard over the page, where other browsers shrink the page. So the body takes what still shows. */
function fitBodyTo({ height, pageTop, scale }: VisualViewport) {
  const covered = scale === 1 && height < document.documentElement.clientHeight - 1;
  // With a transform, the body also holds the sheets and dialogs, whose position is fixed.
  const fit = covered
    ? { height: `${height}px`, transform: `translateY(${pageTop}px)` }
    : { height: '', transform: '' };
  const resized = document.body.style.height !== fit.height;
  Object.assign(document.body.style, fit);
  if (covered && resized) document.activeElement?.scrollIntoView({ block: 'nearest' });
}

export function KeyboardProvider({ children }: { children: ReactNode }) {
  useEffect(() => {
    const viewport = window.visualViewport!;
    const following = new AbortController();
    for (const change of ['resize', 'scroll']) {
      viewport.addEventListener(change, () => fitBodyTo(viewport), { signal: following.signal });
    }
    return () => following.abort();
  }, []);
  return children;
}

export function Scrolling({ contentStyle, footer, subject, children }: ScrollingProps) {
  const ref = useTopOnChange<ScrollViewInstance>(subject);
  return (
    <>
      <ScrollView ref={ref} keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
        {children}
      </ScrollView>
      {footer}
    </>
  );
}
