// A phone hides the work of changing screens in its animation. A browser has none, so there the likely next screen is
// drawn ahead, and a tap shows its screen first and tells the router after.
import { router, useFocusEffect, type Href } from 'expo-router';
import { createContext, use, useCallback } from 'react';

/**
 * Shows a screen that is already drawn, until the router moves: the one at an address, or the one below. It takes no
 * taps meanwhile. Null takes that back. Resolves once it is painted, and at once where there is no such screen.
 */
export type Preview = (screen: Href | 'below' | null) => Promise<void>;

export const PreviewContext = createContext<Preview>(async () => {});
export const usePreview = (): Preview => use(PreviewContext);

export const DrawnAheadContext = createContext(false);
/** True in a screen that is drawn, and has not been opened yet. */
export const useIsDrawnAhead = (): boolean => use(DrawnAheadContext);

/** The screen that asks is painted first. */
const AFTER_PAINT_MS = 100;

/** Draws a screen out of sight, and gives the function that opens it. */
export function useDrawnAhead(href: Href | undefined): () => void {
  const preview = usePreview();
  useFocusEffect(
    useCallback(() => {
      if (!href || process.env.EXPO_OS !== 'web') return;
      // A tap can overtake a transition, and the router then gives the tap's screen a new key, which empties its form.
      const timer = setTimeout(() => router.prefetch(href, { inTransition: false }), AFTER_PAINT_MS);
      return () => clearTimeout(timer);
    }, [href]),
  );
  return () => void (href && preview(href).then(() => router.push(href)));
}
