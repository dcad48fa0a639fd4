export { NewCircleScreen as default } from '@/components/circle/CircleForm';
