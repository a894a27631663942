export { CollectionsScreen as default } from '@/features/collections/CollectionsScreen';
