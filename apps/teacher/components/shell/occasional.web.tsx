import { ScreenFrame } from '../kit';
import { useChunk } from './useChunk';

const load = () => import('./occasionalScreens');

/** A route's screen, whose code a browser loads when the first such screen opens. */
export function occasional(name: keyof Awaited<ReturnType<typeof load>>) {
  return function OccasionalScreen() {
    const { loaded, standIn } = useChunk('occasionalScreens', load);
    const Screen = loaded?.[name];
    return Screen ? <Screen /> : <ScreenFrame title="">{standIn}</ScreenFrame>;
  };
}
