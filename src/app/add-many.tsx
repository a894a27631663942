export { AddManyScreen as default } from '@/features/add-many/AddManyScreen';
