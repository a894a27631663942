import { sweepExports } from './files/files';

// On a slow connection the app starts anyway, and the copy finishes behind it.
const PATIENCE_MS = 3000;
const QUIET_MS = 1500;

function untilSettled(worker: ServiceWorker): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, PATIENCE_MS);
    worker.addEventListener('statechange', () => {
      if (worker.state === 'activated' || worker.state === 'redundant') resolve();
    });
  });
}

/** The screens, their font, the page's icon and SQLite's worker all load on their own. */
function untilRequestsEnd(): Promise<void> {
  return new Promise((resolve) => {
    let timer = setTimeout(resolve, QUIET_MS);
    new PerformanceObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, QUIET_MS);
    }).observe({ type: 'resource' });
  });
}

/** The update takes over, or answers that it will not, because another tab is open. */
async function switchToUpdate(update: ServiceWorker, loading: Promise<void>): Promise<void> {
  // A request that the old worker is still answering holds the update back.
  await loading;
  await untilRequestsEnd();
  return new Promise((stay) => {
    navigator.serviceWorker.onmessage = () => stay();
    // Also after the wait is over: the old build's files are gone once the update is in charge.
    navigator.serviceWorker.oncontrollerchange = () => location.reload();
    setTimeout(stay, PATIENCE_MS);
    update.postMessage('take over');
  });
}

async function keepOfflineCopy(loading: Promise<void>): Promise<void> {
  const existing = await navigator.serviceWorker.getRegistration();
  if (existing?.active)
    return existing.waiting ? switchToUpdate(existing.waiting, loading) : undefined;
  const { installing } = await navigator.serviceWorker.register('/sw.js');
  if (installing) await untilSettled(installing);
}

/**
 * On the first visit, waits until the app is copied for offline use. Later it returns at once,
 * unless an update has been downloaded: the page then reloads into it, before any work is begun.
 */
export async function readyOffline(loading: Promise<void>): Promise<void> {
  // A browser that refuses the worker, as some private windows do, still runs the app online.
  if (!__DEV__) await keepOfflineCopy(loading).catch(() => undefined);
}

/** Deletes the temporary files that a crash or a download left behind. */
export function sweepLeftovers(): Promise<void> {
  return sweepExports();
}

const loadedPath = location.pathname;

/** The id lasts through reloads and typed addresses, until the tab is closed. */
export function browserTab(): { id: string; loadedPath: string } | null {
  const id = sessionStorage.getItem('tab') ?? crypto.randomUUID();
  sessionStorage.setItem('tab', id);
  return { id, loadedPath };
}
