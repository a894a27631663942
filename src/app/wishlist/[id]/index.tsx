export { WishScreen as default } from '@/features/shop/WishScreen';
