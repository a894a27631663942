export { TidyScreen as default } from '@/features/tidy/TidyScreen';
