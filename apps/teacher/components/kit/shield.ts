import { SPOT_RADIUS, type Shield, type Spot } from './Spot';

let covered: Spot | null = null;

/** No view can lie over a phone's sheets and dialogs, so each control asks. */
export const shield: Shield = {
  moveTo: (spot) => void (covered = spot),
  stops: ({ x, y }) => !!covered && Math.hypot(x - covered.x, y - covered.y) < SPOT_RADIUS,
};
