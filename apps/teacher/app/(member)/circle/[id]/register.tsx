export { RegisterScreen as default } from '@/components/roster/RegisterScreen';
