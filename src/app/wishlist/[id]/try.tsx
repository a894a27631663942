export { TryScreen as default } from '@/features/shop/TryScreen';
