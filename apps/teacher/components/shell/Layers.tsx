import type { ReactNode } from 'react';

interface Props {
  state: { index: number; routes: { key: string }[] };
  descriptors: Record<string, { render: () => ReactNode } | undefined>;
}

const FRAME = { position: 'relative', zIndex: 0, flex: 1, minHeight: 0 } as const;
const SHOWN = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' } as const;
// Safari before 18 has no `content-visibility`, so a covered screen is also clear, and behind.
const COVERED = { ...SHOWN, contentVisibility: 'hidden', opacity: 0, zIndex: -1 } as const;

/**
 * A navigator's screens in a browser. The router's own view wraps each in a header, an animation and measurements that
 * we do not use, and takes a covered one out of the layout, whose list then starts over on the way back.
 */
export function Layers({ state, descriptors }: Props) {
  return (
    <div style={FRAME}>
      {state.routes.map(({ key }, index) => (
        <div key={key} aria-hidden={index !== state.index} style={index === state.index ? SHOWN : COVERED}>
          {descriptors[key]?.render()}
        </div>
      ))}
    </div>
  );
}
