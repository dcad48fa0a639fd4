// The parts built on gesture-handler and Reanimated, which are half the app's code. They share one chunk, because
// whatever two chunks have in common is loaded at the start.
export { LevelList } from '../admin/LevelList';
export { Messages } from '../chat/Messages';
