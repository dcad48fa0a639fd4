export { SignedOutScreens as default } from '@/components/shell/Gates';
