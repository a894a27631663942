export { FillInScreen as default } from '@/features/fill-in/FillInScreen';
