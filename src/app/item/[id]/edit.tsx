export { EditItemScreen as default } from '@/features/item-form/EditItemScreen';
