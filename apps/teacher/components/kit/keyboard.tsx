import { useState } from 'react';
import type { ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTopOnChange, type ScrollingProps } from './scrolling';

export { KeyboardProvider };

/** Leaves room under the field being typed in for its hint or error. */
const CLEARANCE = 44;

/** Shrinks above the keyboard, for content that scrolls by itself. */
export function AboveKeyboard(props: Pick<ViewProps, 'style' | 'children'>) {
  // The keyboard covers the home bar, so the room kept for that is given back.
  return <KeyboardAvoidingView {...props} behavior="padding" keyboardVerticalOffset={-useSafeAreaInsets().bottom} />;
}

/** Scrolls the field being typed in into view, over a footer that rides on the keyboard. */
export function Scrolling({ contentStyle, footer, subject, children }: ScrollingProps) {
  const ref = useTopOnChange<KeyboardAwareScrollViewRef>(subject);
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        keyboardShouldPersistTaps="handled"
        // A number pad on iOS has no key that closes it.
        keyboardDismissMode="interactive"
        bottomOffset={footerHeight + CLEARANCE}
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}
