export { FacilityScreen as default } from '@/components/admin/FacilityScreen';
