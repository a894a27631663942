import type { AppProcess } from '../appProcess';
import { turboSpec } from '../declarations';

const SPECS = '@react-native-community/datetimepicker/src/specs';

/** Android's date dialog. Its OK button takes the day that it opened on. */
export const RNCDatePicker = ({ bridge, phone }: AppProcess) =>
  bridge.expose(
    'RNCDatePicker',
    {
      open: ({ value }: { value: number }) =>
        new Promise((resolve) => {
          const cancel = () => resolve({ action: 'dismissedAction' });
          const press = () => resolve({ action: 'dateSetAction', timestamp: value, utcOffset: 0 });
          const buttons = [
            { label: 'Cancel', press: cancel },
            { label: 'OK', press },
          ];
          phone.show({ kind: 'alert', text: 'Choose a date', buttons, cancel });
        }),
    },
    { declared: turboSpec(`${SPECS}/NativeModuleDatePicker.js`), ignored: ['dismiss'] },
  );

/** The library insists on its other dialogs, which the app never opens. */
const unopened = (name: string) => (app: AppProcess) =>
  app.bridge.expose(name, {}, { declared: turboSpec(`${SPECS}/NativeModule${name}.js`) });

export const RNCTimePicker = unopened('TimePicker');
export const RNCMaterialDatePicker = unopened('MaterialDatePicker');
export const RNCMaterialTimePicker = unopened('MaterialTimePicker');
