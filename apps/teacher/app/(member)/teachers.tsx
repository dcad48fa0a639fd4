export { TeachersScreen as default } from '@/components/admin/TeachersScreen';
