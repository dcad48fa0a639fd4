import { use, useCallback, useDeferredValue, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useWatched } from '@/hooks/data/useWatched';
import { DrawnAheadContext, PreviewContext, type Preview } from '@/hooks/useScreens';
import { watched } from '@/services/watched';

interface Route {
  key: string;
  name: string;
  params?: object;
}

interface Props {
  state: { index: number; routes: Route[] };
  descriptors: Record<string, { render: () => ReactNode } | undefined>;
  /** In a stack, the screens after the open one are drawn ahead. */
  isStack?: boolean;
}

/** A tab that goes to the background paints no more frames. */
const LONGEST_FRAME_MS = 200;

const nextPaint = () =>
  new Promise<void>((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, LONGEST_FRAME_MS);
  });

const pathOf = ({ name, params }: Route) =>
  `/${name}`
    .replace(/\/index$/, '')
    .replace(/\[(\w+)\]/g, (_, param: string) => (params as Record<string, string>)[param] ?? '');

function placeOf(screen: Parameters<Preview>[0], { index, routes }: Props['state']): number {
  if (screen === 'below') return index - 1;
  const path = typeof screen === 'string' && screen.split('?')[0];
  return routes.findIndex((route, place) => place > index && pathOf(route) === path);
}

/** The key of the screen that shows in place of the open one, if any, and the way to set it. */
function usePreviewed(state: Props['state']) {
  const [previewed] = useState(() => watched<{ key: string; over: string } | null>(null));
  const latest = useRef(state);
  const open = state.routes[state.index]?.key;
  useLayoutEffect(() => {
    latest.current = state;
  });
  useLayoutEffect(() => previewed.set(null), [previewed, open]);

  const preview: Preview = useCallback(
    async (screen) => {
      const { routes, index } = latest.current;
      const route = routes[placeOf(screen, latest.current)];
      previewed.set(route ? { key: route.key, over: routes[index]!.key } : null);
      if (route) await nextPaint();
    },
    [previewed],
  );
  const current = useWatched(previewed);
  return [current && current.over === open ? current.key : undefined, preview] as const;
}

/** A screen that nobody waits for is drawn in the background, where a tap can interrupt it. */
function Unhurried({ when, children }: { when: boolean; children: ReactNode }) {
  const isDue = useDeferredValue(true, false);
  return isDue || !when ? children : null;
}

/**
 * A navigator's screens in a browser. The router's own view wraps each in a header, an animation and measurements that
 * we do not use, and takes a covered one out of the layout, whose list then starts over on the way back.
 */
export function Layers({ state, descriptors, isStack = false }: Props) {
  const { routes, index } = state;
  const [previewed, preview] = usePreviewed(state);
  const outerPreview = use(PreviewContext);
  const screens = useMemo(() => routes.map(({ key }) => descriptors[key]?.render()), [routes, descriptors]);
  const shown = previewed ?? routes[index]?.key;
  return (
    <div className="layers">
      <PreviewContext value={isStack ? preview : outerPreview}>
        {routes.map(({ key }, place) => {
          const isAhead = isStack && place > index;
          const look = key === shown ? '' : isAhead ? 'unseen' : 'covered';
          return (
            <div key={key} aria-hidden={place !== index} className={`layer ${look}`}>
              <DrawnAheadContext value={isAhead}>
                <Unhurried when={look === 'unseen'}>{screens[place]}</Unhurried>
              </DrawnAheadContext>
            </div>
          );
        })}
      </PreviewContext>
      {previewed && <div className="layer" />}
    </div>
  );
}
