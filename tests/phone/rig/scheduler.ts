import type { AppProcess } from './appProcess';
import type { Task } from './eventLoop';

type Work = (didTimeOut: boolean) => Work | null | undefined;

/** React Native's own scheduler, which React uses in place of the one written in JavaScript. */
export function installScheduler({ realm, phone: { loop } }: AppProcess): void {
  realm.nativeRuntimeScheduler = {
    unstable_ImmediatePriority: 1,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: 3,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
    unstable_scheduleCallback(_priority: number, work: Work) {
      const scheduled: { task?: Task } = {};
      const post = (part: Work) => {
        scheduled.task = loop.post(() => {
          const rest = part(false);
          if (typeof rest === 'function') post(rest);
        });
      };
      post(work);
      return scheduled;
    },
    unstable_cancelCallback: ({ task }: { task?: Task }) => loop.cancel(task),
    unstable_getCurrentPriorityLevel: () => 3,
    unstable_shouldYield: () => false,
    unstable_requestPaint: () => undefined,
    unstable_now: realm.nativePerformanceNow,
  };
}
