import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

export { KeyboardProvider };

/** Shrinks above the keyboard, so that a pinned footer and the field being typed in both stay in view. */
export function AboveKeyboard({ style, children }: { style: ViewProps['style']; children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}
