// The package ships no types.
declare module 'react-native-web' {
  export function unstable_createElement(
    tag: 'div',
    props: { style: unknown },
    options: { writingDirection: 'ltr' | 'rtl' },
  ): React.ReactElement<{ className?: string; style?: React.CSSProperties }>;
}
