export { MemberScreens as default } from '@/components/shell/Gates';
