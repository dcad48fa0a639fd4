export interface Spot {
  x: number;
  y: number;
}

export const spotAt = (x = 0, y = 0): Spot | null => (x || y ? { x, y } : null);

/** A finger that taps twice strays less than this, and the next control's middle is further off. */
export const SPOT_RADIUS = 32;

/** What keeps touches off one spot of the screen. */
export interface Shield {
  moveTo(spot: Spot | null): void;
  /** Whether a control must ignore a touch that has reached it. */
  stops(touch: Spot): boolean;
}
