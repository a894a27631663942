export { ImportScreen as default } from '@/features/spreadsheet/ImportScreen';
