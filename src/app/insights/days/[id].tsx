export { DaysWornScreen as default } from '@/features/insights/history/DaysWorn';
