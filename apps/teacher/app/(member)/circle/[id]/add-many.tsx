export { AddManyScreen as default } from '@/components/roster/AddManyScreen';
