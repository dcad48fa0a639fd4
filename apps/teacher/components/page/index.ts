export { usePageAhead } from '@/hooks/data/useQuran';
export { QuranCredits } from './Credits';
export { JuzMap } from './JuzMap';
export { PageScreen } from './PageScreen';
export { RecitingPage } from './RecitingPage';
export { WeakWords } from './WeakWords';
