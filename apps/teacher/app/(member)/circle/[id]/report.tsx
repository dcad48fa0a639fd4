export { ReportScreen as default } from '@/components/family/ReportScreen';
