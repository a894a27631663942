export { SimilarScreen as default } from '@/features/recognition/SimilarScreen';
