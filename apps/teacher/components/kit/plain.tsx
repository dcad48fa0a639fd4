import { Text, type TextProps } from 'react-native';

export const Glyphs = (props: Pick<TextProps, 'style' | 'children'>) => (
  <Text {...props} aria-hidden allowFontScaling={false} />
);
