// Renders the drawings in this folder to assets/. Run it with `npm run art`.
import { mkdir, writeFile } from 'node:fs/promises';

import { zipSync } from 'fflate';

import { SAMPLE_KEYS } from '@/data/samples/garments';
import { samplePhotoPath } from '@/data/samples/photos';
import { SAMPLE_WISH_KEYS } from '@/data/samples/wishes';
import { THUMB_SHORT_EDGE } from '@/domain/photo/photo';

import { EVERGREEN, GOLD, ICON_GROUND, mark, MINT, PAPER } from './brand';
import { cutOut, photograph, rasterize } from './lookbook';
import { ONBOARDING_SCENES, SCENE } from './onboarding';
import { placed, type Svg } from './pen';

const SAMPLE_CUT_OUT_WIDTH = 768;
/** Small, since it shows only after "Use original photo". */
const SAMPLE_PHOTO_WIDTH = 480;
const ICON_SIZE = 1024;

/** Android keeps only a circle 61% as wide as an adaptive icon. */
const ICONS: Readonly<Record<string, Svg>> = {
  icon: ICON_GROUND + placed('scale(.96)', mark(PAPER, GOLD)),
  'adaptive-icon': placed('scale(.66)', mark(PAPER, GOLD)),
  'monochrome-icon': placed('scale(.66)', mark('#FFFFFF', '#FFFFFF')),
  'splash-icon': mark(EVERGREEN, '#C99A3A'),
  'splash-icon-dark': mark(MINT, GOLD),
};

async function renderIcons(): Promise<void> {
  for (const [name, picture] of Object.entries(ICONS)) {
    const image = rasterize(picture, '-50 -50 100 100', ICON_SIZE, ICON_SIZE);
    // The App Store refuses an icon that has an alpha channel.
    await (name === 'icon' ? image.removeAlpha() : image).png().toFile(`assets/${name}.png`);
  }
}

async function renderOnboarding(): Promise<void> {
  await mkdir('assets/onboarding', { recursive: true });
  const { width, height } = SCENE;
  for (const [name, picture] of Object.entries(ONBOARDING_SCENES)) {
    await rasterize(picture, `0 0 ${width} ${height}`, width * 2, height * 2)
      .resize(width)
      .png({ palette: true, quality: 95 })
      .toFile(`assets/onboarding/${name}.png`);
  }
}

async function renderSamples(): Promise<void> {
  const files: Record<string, Uint8Array> = {};
  for (const key of [...SAMPLE_KEYS, ...SAMPLE_WISH_KEYS]) {
    const [photo, cut] = [photograph(key, SAMPLE_PHOTO_WIDTH), cutOut(key, SAMPLE_CUT_OUT_WIDTH)];
    for (const variant of ['full', 'thumb'] as const) {
      const width = variant === 'thumb' ? THUMB_SHORT_EDGE : undefined;
      const jpeg = photo.clone().resize(width).jpeg({ quality: 70, mozjpeg: true });
      const webp = cut.clone().resize(width).webp({ quality: 76, alphaQuality: 80 });
      files[samplePhotoPath(key, variant, 'jpg')] = await jpeg.toBuffer();
      files[samplePhotoPath(key, variant, 'webp')] = await webp.toBuffer();
    }
  }
  // A fixed date keeps the file the same from one run to the next.
  await writeFile('assets/samples.zip', zipSync(files, { level: 0, mtime: '2026-01-01T12:00' }));
}

void mkdir('assets', { recursive: true }).then(() =>
  Promise.all([renderIcons(), renderOnboarding(), renderSamples()]),
);
