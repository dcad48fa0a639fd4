export { OverviewScreen as default } from '@/components/statistics/OverviewScreen';
