export { usePageAhead } from '@/hooks/data/useQuran';
export type { PageState } from '@/services/quran/map';
export { QuranCredits } from './Credits';
export { JuzMap } from './JuzMap';
export { PageScreen } from './PageScreen';
export { RecitingPage } from './RecitingPage';
export { WeakWords } from './WeakWords';
