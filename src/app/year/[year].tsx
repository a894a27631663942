export { YearScreen as default } from '@/features/insights/year/YearScreen';
