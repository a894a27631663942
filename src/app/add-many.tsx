export { AddManyScreen as default } from '@/features/waiting/AddManyScreen';
