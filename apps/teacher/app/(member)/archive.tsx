export { ArchiveScreen as default } from '@/components/admin/ArchiveScreen';
