import { occasional } from '@/components/shell/occasional';

export default occasional('ReportScreen');
