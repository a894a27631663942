import type { AppProcess } from '../appProcess';
import { turboSpec } from '../declarations';
import { lineage, type Point, type View } from '../views/view';

const STATE = { undetermined: 0, began: 2, active: 4, end: 5 };

const kindsByApp = new WeakMap<AppProcess, Map<number, string>>();

export function RNGestureHandlerModule(app: AppProcess) {
  const kinds = new Map<number, string>();
  kindsByApp.set(app, kinds);
  const members = {
    createGestureHandler: (kind: string, tag: number) => void kinds.set(tag, kind),
    dropGestureHandler: (tag: number) => void kinds.delete(tag),
  };
  return app.bridge.expose('RNGestureHandlerModule', members, {
    declared: turboSpec('react-native-gesture-handler/src/specs/NativeRNGestureHandlerModule.ts'),
    ignored: [
      'setGestureHandlerConfig',
      'updateGestureHandlerConfig',
      'configureRelations',
      'flushOperations',
    ],
  });
}

/** Reports a recognized drag to the nearest pan handler around the touched view. */
export function sendPan(app: AppProcess, touched: View, by: Point): void {
  const isPan = (tag: number) => kindsByApp.get(app)?.get(tag) === 'PanGestureHandler';
  const panOf = ({ props }: View) => (props.handlerTags as number[] | undefined)?.find(isPan);
  const detector = lineage(touched).find((view) => panOf(view) !== undefined);
  if (!detector) throw new Error('Nothing there can be dragged.');

  const send = (type: string, states: object, { x, y }: Point) =>
    app.views.send(detector, `topGestureHandler${type}`, {
      ...states,
      handlerTag: panOf(detector),
      handlerData: { translationX: x, translationY: y, numberOfPointers: 1 },
    });
  const still = { x: 0, y: 0 };
  send('StateChange', { oldState: STATE.undetermined, state: STATE.began }, still);
  send('StateChange', { oldState: STATE.began, state: STATE.active }, still);
  send('Event', { state: STATE.active }, by);
  send('StateChange', { oldState: STATE.active, state: STATE.end }, by);
}
