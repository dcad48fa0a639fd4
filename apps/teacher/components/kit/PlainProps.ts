import type { TextProps, ViewProps } from 'react-native';
import type { Spot } from './Spot';

type Described = 'role' | 'aria-label' | 'aria-hidden' | 'children' | 'style';

/** A view that is never measured or touched. */
export type BoxProps = Pick<ViewProps, Described | 'aria-live'>;

export type WordsProps = Pick<
  TextProps,
  Described | 'numberOfLines' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'
> & { 'aria-level'?: number };

type States = 'aria-busy' | 'aria-checked' | 'aria-expanded' | 'aria-selected';

export interface TargetProps extends Pick<ViewProps, States | 'aria-label' | 'children' | 'style'> {
  role: 'button' | 'link' | 'radio' | 'checkbox' | 'switch' | 'tab';
  /** What it does under the thumb. */
  pressed: 'fades' | 'shades';
  disabled?: boolean;
  /** A key or a screen reader presses at no point. */
  onPress: (touch: Spot | null) => void;
}
