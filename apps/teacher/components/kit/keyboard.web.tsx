import { ScrollView, type ScrollViewInstance } from 'react-native';
import { useTopOnChange, type ScrollingProps } from './scrolling';

// A browser resizes the page for its keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as AboveKeyboard } from 'react-native';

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
