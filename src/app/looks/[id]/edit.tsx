export { EditLookScreen as default } from '@/features/collections/looks/EditLookScreen';
