export { EditCircleScreen as default } from '@/components/circle/CircleForm';
