// react-native-web gives every view and text a dozen hooks for measuring and gestures, and sifts 200 props. Most of a
// screen needs none of that, so these are the browser's own elements, with its styles.
import type { AriaRole } from 'react';
import { StyleSheet } from 'react-native';
import './plain.css';
import type { BoxProps, TargetProps, WordsProps } from './PlainProps';
import { spotAt } from './Spot';
import { stylesBy } from './stylesBy';
import { useDomStyle } from './useDomStyle';

export function Box({ style, role, ...rest }: BoxProps) {
  return <div {...rest} role={role as AriaRole} {...useDomStyle('box', style)} />;
}

export function Target({ style, pressed, onPress, ...rest }: TargetProps) {
  return (
    <button
      {...rest}
      type="button"
      onClick={({ clientX, clientY }) => onPress(spotAt(clientX, clientY))}
      {...useDomStyle(`box target ${pressed}`, style)}
    />
  );
}

const clamped = stylesBy((lines) => ({ WebkitLineClamp: lines }) as object);

export function Words({
  style,
  role,
  numberOfLines: lines,
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...rest
}: WordsProps) {
  const limit = lines && (lines === 1 ? styles.oneLine : [styles.someLines, clamped(lines)]);
  return (
    <div {...rest} role={role as AriaRole} {...useDomStyle('words', [limit, style, selectable && styles.selectable])} />
  );
}

const cut = { maxWidth: '100%', textOverflow: 'ellipsis' };
const styles = StyleSheet.create({
  oneLine: { ...cut, overflow: 'hidden', whiteSpace: 'nowrap' },
  someLines: { ...cut, overflow: 'clip', display: '-webkit-box', WebkitBoxOrient: 'vertical' },
  selectable: { userSelect: 'text' },
} as Record<string, object>);
