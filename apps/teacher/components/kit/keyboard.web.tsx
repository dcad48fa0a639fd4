// A browser resizes the page for its keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as AboveKeyboard } from 'react-native';
