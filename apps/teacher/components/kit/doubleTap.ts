// After a tap, the spot under the finger takes no touch for a moment, whatever comes up there. The rest of the screen
// stays live, so a teacher who moves on quickly is never held up.
import { useLayoutEffect, useRef } from 'react';
import { useIsDrawnAhead } from '@/hooks/useScreens';
import { shield } from './shield';
import type { Spot } from './Spot';

/** A double tap's second touch comes within this. */
const AFTER_TAP_MS = 400;
/** Nobody aims at something sooner than this after it appears, however late a slow phone or a save brings it. */
const AFTER_APPEARING_MS = 300;
/** The next student's form looks like the last one's, so a teacher may tap again, thinking that nothing happened. */
const AFTER_NEW_SUBJECT_MS = 700;

let lastTouch: Spot | null = null;
let shieldedUntil = 0;
let lowering: ReturnType<typeof setTimeout> | undefined;

function shieldFor(ms: number) {
  const until = performance.now() + ms;
  if (!lastTouch || until < shieldedUntil) return;
  shieldedUntil = until;
  shield.moveTo(lastTouch);
  clearTimeout(lowering);
  lowering = setTimeout(() => shield.moveTo(null), ms);
}

/** False for the second touch of a double tap. A control that `repeats` leaves its own spot live. */
export function admitsTouch(touch: Spot | null, repeats = false): boolean {
  if (touch && shield.stops(touch)) return false;
  lastTouch = touch;
  shieldedUntil = 0;
  if (!repeats) shieldFor(AFTER_TAP_MS);
  return true;
}

/** Keeps a second tap off what comes up when a component appears, goes, or turns to another `subject`. */
export function useNewSubject(subject?: string): void {
  const shown = useRef(subject);
  const isUnseen = useIsDrawnAhead();
  useLayoutEffect(() => {
    const isSame = shown.current === subject;
    shown.current = subject;
    if (isUnseen) return;
    shieldFor(isSame ? AFTER_APPEARING_MS : AFTER_NEW_SUBJECT_MS);
    return () => shieldFor(AFTER_APPEARING_MS);
  }, [subject, isUnseen]);
}
