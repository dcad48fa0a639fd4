// react-native-web gives every view and text a dozen hooks for measuring and gestures, and sifts 200 props. Most of a
// screen needs none of that, so these take only its styles.
import type { AriaRole, CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import { useLook } from '@/hooks/useLook';
import type { BoxProps, WordsProps } from './PlainProps';
import { stylesBy } from './stylesBy';

type Resolve = (styles: unknown[], options: { writingDirection: string }) => [string, CSSProperties | null];

function useDomStyle(...styles: unknown[]) {
  const [className, style] = (StyleSheet as unknown as Resolve)(styles, {
    writingDirection: useLook().rtl ? 'rtl' : 'ltr',
  });
  return { className, style: style ?? undefined };
}

export function Box({ style, role, ...rest }: BoxProps) {
  return <div {...rest} role={role as AriaRole} {...useDomStyle(base.box$raw, style)} />;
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
  const limit = lines && (lines === 1 ? base.oneLine : [base.someLines, clamped(lines)]);
  return (
    <div
      {...rest}
      role={role as AriaRole}
      {...useDomStyle(base.words$raw, limit || null, style, selectable && base.selectable)}
    />
  );
}

// A `$raw` style is one class that all others override.
const cut = { maxWidth: '100%', textOverflow: 'ellipsis' };
const base = StyleSheet.create({
  box$raw: {
    alignContent: 'flex-start',
    border: '0 solid',
    boxSizing: 'border-box',
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    minHeight: 0,
    minWidth: 0,
    position: 'relative',
    zIndex: 0,
  },
  words$raw: {
    boxSizing: 'border-box',
    position: 'relative',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
    unicodeBidi: 'isolate',
  },
  oneLine: { ...cut, overflow: 'hidden', whiteSpace: 'nowrap' },
  someLines: { ...cut, overflow: 'clip', display: '-webkit-box', WebkitBoxOrient: 'vertical' },
  selectable: { userSelect: 'text' },
} as Record<string, object>);
