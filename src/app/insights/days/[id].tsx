export { WearHistoryScreen as default } from '@/features/insights/history/WearHistoryScreen';
