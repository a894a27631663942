import type { AppProcess } from '../appProcess';
import { coreModule } from '../coreModule';

interface Wording {
  title: string;
  message?: string;
}
type AndroidButton = 'buttonNeutral' | 'buttonNegative' | 'buttonPositive';

const ANDROID_BUTTONS = { buttonNeutral: -3, buttonNegative: -2, buttonPositive: -1 };
const textOf = ({ title, message = '' }: Wording) => `${title} ${message}`.trim();

export const AlertManager = (app: AppProcess) =>
  coreModule(app, 'AlertManager', {
    alertWithArgs(
      alert: Wording & { buttons: Record<string, string>[] },
      answer: (id: string) => void,
    ) {
      const buttons = alert.buttons
        .flatMap((button) => Object.entries(button))
        .map(([id, label]) => ({ label, press: () => app.bridge.call(answer, id) }));
      app.phone.show({ kind: 'alert', text: textOf(alert), buttons, cancel: () => undefined });
    },
  });

export const DialogManagerAndroid = (app: AppProcess) =>
  coreModule(app, 'DialogManagerAndroid', {
    getConstants: () => ({ ...ANDROID_BUTTONS, buttonClicked: 'clicked', dismissed: 'dismissed' }),
    showAlert(
      alert: Wording & Partial<Record<AndroidButton, string>>,
      _onError: unknown,
      answer: (action: string, button?: number) => void,
    ) {
      const buttons = Object.entries(ANDROID_BUTTONS).flatMap(([key, code]) => {
        const label = alert[key as AndroidButton];
        return label ? { label, press: () => app.bridge.call(answer, 'clicked', code) } : [];
      });
      const cancel = () => app.bridge.call(answer, 'dismissed');
      app.phone.show({ kind: 'alert', text: textOf(alert), buttons, cancel });
    },
  });
