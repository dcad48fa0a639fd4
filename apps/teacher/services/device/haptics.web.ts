// A browser's only vibration is a coarse buzz, too much for every tap.
const still = () => undefined;

export const haptics = { tap: still, success: still, refusal: () => void navigator.vibrate?.(60) };
