// All that needs gesture-handler and Reanimated, to be imported lazily. The web build loads at start whatever two of
// its chunks share, so these must share one.
export { LevelList } from '../admin/LevelList';
export { Messages } from '../chat/Messages';
