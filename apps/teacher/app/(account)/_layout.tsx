export { AccountScreens as default } from '@/components/shell/Gates';
