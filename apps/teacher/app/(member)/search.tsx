export { SearchScreen as default } from '@/components/home/SearchScreen';
