export { StudentScreen as default } from '@/components/student/StudentScreen';
