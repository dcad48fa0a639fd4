export { LevelsScreen as default } from '@/components/admin/LevelsScreen';
