export { MainTabs as default } from '@/components/shell/TabBar';
