export { JoinScreen as default } from '@/components/facility/JoinScreen';
