import { useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

/** The second touch of a double tap comes within this, and must not save or skip the student who has just come up. */
const DOUBLE_TAP_MS = 350;

/** What the recitation form forgets as it passes from one student to the next. */
export function useTurn(studentId: string) {
  const [stop, setStop] = useState<{ studentId: string; text: string } | null>(null);
  const [settledOn, settleOn] = useState(studentId);
  const saving = useRef(false);

  useLayoutEffect(() => {
    saving.current = false;
    Keyboard.dismiss();
    const timer = setTimeout(() => {
      settleOn(studentId);
      setStop((last) => (last?.studentId === studentId ? last : null));
    }, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [studentId]);

  return {
    /** Why the last save did not happen. */
    stopped: stop?.studentId === studentId ? stop.text : null,
    setStopped: (text: string | null) => setStop(text === null ? null : { studentId, text }),
    /** A style for the buttons that end a turn. */
    guard: settledOn !== studentId && styles.deaf,
    /** A turn is saved once, unless the save fails. */
    async once(save: () => Promise<void>, then: () => void) {
      if (saving.current) return;
      saving.current = true;
      await save().then(then, (error: unknown) => {
        saving.current = false;
        throw error;
      });
    },
  };
}

const styles = StyleSheet.create({ deaf: { pointerEvents: 'none' } });
