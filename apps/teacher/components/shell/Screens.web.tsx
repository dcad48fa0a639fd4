import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

function HiddenBehind({ children }: { children: ReactNode }) {
  const visibility = useIsFocused() ? 'inherit' : 'hidden';
  return <div style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, visibility }}>{children}</div>;
}

/**
 * The router takes a covered screen out of the layout. Its list then measures every row as 0 high, draws them all, and
 * starts over on the way back. Under a transparent screen it keeps its layout, and we hide it ourselves.
 */
export const Screens = () => (
  <Stack
    screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
    screenLayout={({ children }) => <HiddenBehind>{children}</HiddenBehind>}
  />
);
