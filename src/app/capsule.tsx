export { CapsuleScreen as default } from '@/features/capsule/CapsuleScreen';
