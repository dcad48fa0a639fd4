export { HolidaysScreen as default } from '@/components/admin/HolidaysScreen';
