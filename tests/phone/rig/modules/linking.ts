import type { AppProcess } from '../appProcess';
import { expoModule } from '../expo';
import { coreModule } from '../coreModule';

const links = ({ phone }: AppProcess) => ({
  getInitialURL: async () => null,
  openURL: async (url: string) => void phone.openedLinks.push(url),
  openSettings: async () => void phone.openedLinks.push('app-settings:'),
});

export const LinkingManager = (app: AppProcess) => coreModule(app, 'LinkingManager', links(app));
export const IntentAndroid = (app: AppProcess) => coreModule(app, 'IntentAndroid', links(app));
export const ExpoLinking = (app: AppProcess) =>
  expoModule(app, { folder: 'node_modules/expo-linking', members: { getLinkingURL: () => null } });
