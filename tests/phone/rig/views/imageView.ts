import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import type { AppProcess } from '../appProcess';
import { bundledPath } from '../modules/asset';
import type { Props, View } from './view';

const uriIn = ({ source }: Props) => (source as { uri?: string }[] | undefined)?.[0]?.uri;

/** expo-image's view: it decodes its source, and reports the size or the failure. */
export function loadPicture({ phone, views }: AppProcess, view: View, before: Props): void {
  const url = uriIn(view.props);
  if (url === uriIn(before)) return;
  view.picture = undefined;
  if (url === undefined) return;
  phone.loop.post(async () => {
    if (url !== uriIn(view.props)) return;
    const started = performance.now();
    try {
      const bytes = url.startsWith('data:')
        ? Buffer.from(url.slice(url.indexOf(',')), 'base64')
        : readFileSync(bundledPath(phone, url) ?? phone.disk.pathOf(url));
      const { width, height } = (await sharp(bytes).raw().toBuffer({ resolveWithObject: true }))
        .info;
      view.picture = bytes;
      views.send(view, 'topLoad', { cacheType: 'none', source: { url, width, height } });
      views.send(view, 'topDisplay');
    } catch (error) {
      views.send(view, 'topError', { error: String(error) });
    }
    views.busyMs += performance.now() - started;
  });
}
