export { AddStudentScreen as default } from '@/components/student/AddStudentScreen';
