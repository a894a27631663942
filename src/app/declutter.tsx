export { DeclutterScreen as default } from '@/features/declutter/DeclutterScreen';
