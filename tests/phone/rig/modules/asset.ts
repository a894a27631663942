import { readFileSync } from 'node:fs';
import { basename, join, parse } from 'node:path';

import { filesIn } from '../../../../scripts/project';
import type { AppProcess } from '../appProcess';
import { fileUri } from '../disk';
import { expoModule } from '../expo';
import type { Phone } from '../phone';

/** The file of an Android resource, which has a name but no path that the app could read. */
export function bundledPath({ bundle }: Phone, uri: string): string | undefined {
  if (uri.includes(':') && !uri.startsWith('file:///android_res/')) return undefined;
  const file = filesIn(bundle.folder).find((each) => parse(each).name === parse(uri).name);
  if (!file) throw new Error(`The app has no resource called ${uri}.`);
  return join(bundle.folder, file);
}

export function ExpoAsset(app: AppProcess) {
  async function downloadAsync(uri: string) {
    const resource = bundledPath(app.phone, uri);
    if (!resource) return fileUri(app.phone.disk.pathOf(uri));
    const copy = join(app.phone.disk.cache, `ExponentAsset-${basename(resource)}`);
    return fileUri(app.phone.disk.put(copy, readFileSync(resource)));
  }
  return expoModule(app, { folder: 'node_modules/expo-asset', members: { downloadAsync } });
}
