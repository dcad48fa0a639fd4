export { EditStudentScreen as default } from '@/components/student/EditStudentScreen';
