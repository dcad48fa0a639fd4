import * as screens from './occasionalScreens';

/** A route's screen. A phone has all its code at hand. */
export const occasional = (name: keyof typeof screens) => screens[name];
