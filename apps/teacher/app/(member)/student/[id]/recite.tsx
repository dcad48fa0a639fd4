export { RecitationScreen as default } from '@/components/recitation/RecitationScreen';
