export { BranchesScreen as default } from '@/components/admin/BranchesScreen';
