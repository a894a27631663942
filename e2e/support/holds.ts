import type { Page } from '@playwright/test';

// Each of these stops long work at a known point, and gives the function that lets it go on.
type Release = () => Promise<unknown>;

const RELEASE = 'release-hold';
const releaseIn =
  (page: Page): Release =>
  () =>
    page.evaluate((name) => dispatchEvent(new Event(name)), RELEASE);

/** An export stops at its first bytes. */
export async function holdExport(page: Page): Promise<Release> {
  await page.evaluate((name) => {
    const released = new Promise((resolve) => addEventListener(name, resolve));
    const { write } = FileSystemWritableFileStream.prototype;
    FileSystemWritableFileStream.prototype.write = function (chunk) {
      return released.then(() => write.call(this, chunk));
    };
  }, RELEASE);
  return releaseIn(page);
}

/** A restore stops at its first photo. */
export async function holdPhotoWrites(page: Page): Promise<Release> {
  await page.evaluate(async (name) => {
    let isHeld = true;
    addEventListener(name, () => (isHeld = false));
    const opening = indexedDB.open('photos');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const files = opening.result.transaction('files', 'readwrite').objectStore('files');
    const keepBusy = (): unknown => isHeld && (files.count().onsuccess = keepBusy);
    keepBusy();
    opening.result.close();
  }, RELEASE);
  return releaseIn(page);
}

/** Picked files after the first `count` are not decoded. */
export async function holdPhotosAfter(page: Page, count: number): Promise<Release> {
  await page.evaluate(
    ({ name, left }) => {
      const released = new Promise((resolve) => addEventListener(name, resolve));
      const holdsFile = (value: unknown): boolean =>
        value instanceof File ||
        (value instanceof Object &&
          !ArrayBuffer.isView(value) &&
          Object.values(value).some(holdsFile));
      const post = Worker.prototype.postMessage;
      Worker.prototype.postMessage = function (...message: unknown[]) {
        const send = (): void => void Reflect.apply(post, this, message);
        if (holdsFile(message[0]) && left-- <= 0) void released.then(send);
        else send();
      };
    },
    { name: RELEASE, left: count },
  );
  return releaseIn(page);
}
