import { SPOT_RADIUS, type Shield } from './Spot';

const disc = document.createElement('div');
disc.className = 'shield';
disc.hidden = true;
disc.style.padding = `${SPOT_RADIUS}px`;
// A field that the first touch brought up keeps its focus.
disc.addEventListener('mousedown', (event) => event.preventDefault());
// The body moves with Safari's keyboard, and a touch's point does not.
document.documentElement.append(disc);

/** A clear disc over the page, so that the touch reaches nothing, not even a field. */
export const shield: Shield = {
  moveTo(spot) {
    disc.hidden = !spot;
    if (spot) disc.style.transform = `translate(${spot.x - SPOT_RADIUS}px, ${spot.y - SPOT_RADIUS}px)`;
  },
  stops: () => false,
};
