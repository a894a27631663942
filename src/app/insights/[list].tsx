export { InsightListScreen as default } from '@/features/insights/lists/InsightListScreen';
