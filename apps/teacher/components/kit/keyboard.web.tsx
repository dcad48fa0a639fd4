import { ScrollView } from 'react-native';
import type { ScrollingProps } from './ScrollingProps';

// A browser resizes the page for its keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as AboveKeyboard } from 'react-native';

export function Scrolling({ contentStyle, footer, children }: ScrollingProps) {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
        {children}
      </ScrollView>
      {footer}
    </>
  );
}
