import { useState } from 'react';
import { PanResponder } from 'react-native';
import { useSteady } from '@/hooks/useSteady';

/** Far enough that a thumb which slips while marking turns nothing. */
const CLAIM = 24;
const TURN = 48;

/** As in an Arabic book, the next page is pulled in from the left. */
export function useSwipe(onTurn: (by: 1 | -1) => void) {
  const turn = useSteady(onTurn);
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.abs(dx) > Math.max(CLAIM, 2 * Math.abs(dy)),
      onPanResponderTerminationRequest: () => false,
      // The distance starts again from nothing when the swipe is claimed.
      onPanResponderRelease: (_, { dx }) => Math.abs(dx) > TURN - CLAIM && turn(dx > 0 ? 1 : -1),
    }),
  );
  return panHandlers;
}
