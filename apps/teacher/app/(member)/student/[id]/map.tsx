export { MapScreen as default } from '@/components/student/MapScreen';
