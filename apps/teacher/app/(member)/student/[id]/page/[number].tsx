export { StudentPageScreen as default } from '@/components/student/StudentPageScreen';
