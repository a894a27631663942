export { NewLookScreen as default } from '@/features/collections/looks/NewLookScreen';
