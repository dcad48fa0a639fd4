export { NewPasswordScreen as default } from '@/components/auth/ResetScreens';
