import type { TextProps, ViewProps } from 'react-native';

type Described = 'role' | 'aria-label' | 'aria-hidden' | 'children' | 'style';

/** A view that is never measured or touched. */
export type BoxProps = Pick<ViewProps, Described | 'aria-live'>;

export type WordsProps = Pick<
  TextProps,
  Described | 'numberOfLines' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'
> & { 'aria-level'?: number };
