export { AddItemScreen as default } from '@/features/item-form/AddItemScreen';
