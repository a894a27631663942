export { SimilarScreen as default } from '@/features/shop/SimilarScreen';
