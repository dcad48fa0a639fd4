export { TodayScreen as default } from '@/components/admin/TodayScreen';
