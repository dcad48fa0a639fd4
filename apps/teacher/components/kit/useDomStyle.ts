import type { CSSProperties } from 'react';
import { unstable_createElement } from 'react-native-web';
import { useLook } from '@/hooks/useLook';

/** What one run of styles comes to, and the runs that go on from it. */
interface Run {
  resolved?: { className?: string; style?: CSSProperties };
  next: WeakMap<object, Run>;
}

const STARTS: Record<'ltr' | 'rtl', Run> = { ltr: { next: new WeakMap() }, rtl: { next: new WeakMap() } };

function follow(run: Run, style: unknown): Run {
  if (Array.isArray(style)) return style.reduce(follow, run);
  if (!style) return run;
  if (!run.next.has(style)) run.next.set(style, { next: new WeakMap() });
  return run.next.get(style)!;
}

/** A React Native style as a DOM element's props. A screen repeats a few runs of styles, so each is resolved once. */
export function useDomStyle(baseClass: string, style: unknown) {
  const writingDirection = useLook().rtl ? 'rtl' : 'ltr';
  const resolved = resolve(style, writingDirection);
  return { className: `${baseClass} ${resolved.className ?? ''}`, style: resolved.style };
}

function resolve(style: unknown, writingDirection: 'ltr' | 'rtl') {
  const run = follow(STARTS[writingDirection], style);
  return (run.resolved ??= unstable_createElement('div', { style }, { writingDirection }).props);
}
