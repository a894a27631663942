// After RNViewShot.mm and ViewShot.java.
import sharp from 'sharp';

import type { AppProcess } from '../appProcess';
import { turboSpec } from '../declarations';
import { isText, rectInWindow, textOf, type Props, type View } from '../views/view';

const SCREEN_SCALE = 3;
const ANCHORS = { left: ['start', 0], center: ['middle', 0.5], right: ['end', 1] } as const;

/** React Native hands a color over as one number, with its opacity first. */
const paintOf = (color: unknown) =>
  typeof color === 'number' ? `#${(color & 0xffffff).toString(16).padStart(6, '0')}` : 'none';

/** Text is set on one line, in whatever font the machine has. */
function textSvg(view: View): string {
  const size = Number(view.props.fontSize);
  const [anchor, along] = ANCHORS[(view.props.textAlign ?? 'left') as keyof typeof ANCHORS];
  const text = textOf(view).replace(/[<&]/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return `<text x="${view.frame.width * along}" y="${size}" font-size="${size}"
    text-anchor="${anchor}" fill="${paintOf(view.props.color)}">${text}</text>`;
}

function pathsSvg({ props, children }: View): string {
  if (typeof props.d !== 'string') return children.map(pathsSvg).join('');
  return `<path d="${props.d}" fill="${paintOf((props.fill as Props | undefined)?.payload)}"/>`;
}

/** An image that has not loaded yet is not drawn. */
async function contentSvg(view: View): Promise<string> {
  if (isText(view)) return textSvg(view);
  const { props, frame, picture } = view;
  if (view.name.startsWith('RNSVGSvgView')) {
    return `<g transform="scale(${frame.width / Number(props.vbWidth)})">${pathsSvg(view)}</g>`;
  }
  const size = `width="${frame.width}" height="${frame.height}"`;
  const radius = Number(props.borderRadius ?? 0);
  const parts = [`<rect ${size} rx="${radius}" fill="${paintOf(props.backgroundColor)}"/>`];
  if (picture) {
    const png = (await sharp(picture).png().toBuffer()).toString('base64');
    const fit = props.contentFit === 'cover' ? 'slice' : 'meet';
    parts.push(
      `<image ${size} preserveAspectRatio="xMidYMid ${fit}" href="data:image/png;base64,${png}"/>`,
    );
  }
  for (const child of view.children) {
    const { x, y, width, height } = child.frame;
    const steps = (child.props.transform ?? []) as Props[];
    const turn = parseFloat((steps.find((step) => step.rotate)?.rotate as string) ?? '0');
    const transform = `translate(${x} ${y}) rotate(${turn} ${width / 2} ${height / 2})`;
    parts.push(`<g transform="${transform}">${await contentSvg(child)}</g>`);
  }
  return parts.join('');
}

export function RNViewShot(app: AppProcess) {
  const members = {
    /** It adds EXIF of its own, as iOS does. */
    async captureRef(tag: number, { format, quality, result, useRenderInContext }: Props) {
      const view = app.views.find(tag);
      if (!view) throw new Error(`No view found with reactTag: ${tag}`);
      const { width, height } = view.frame;
      if (!width || !height) throw new Error('The content size must not be zero or negative.');
      if (format !== 'jpg' || result !== 'base64') throw new Error('That has no stand-in yet.');
      const isOffScreen = rectInWindow(view).y + height < 0;
      const isBlank = app.phone.platform === 'ios' && isOffScreen && !useRenderInContext;
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
        width="${Math.round(width * SCREEN_SCALE)}" height="${Math.round(height * SCREEN_SCALE)}">
        ${isBlank ? '' : await contentSvg(view)}</svg>`;
      const jpeg = await sharp(Buffer.from(svg), { unlimited: true })
        .withExif({ IFD0: { Software: 'ImageIO' } })
        .jpeg({ quality: Math.round(Number(quality) * 100) })
        .toBuffer();
      return jpeg.toString('base64');
    },
  };
  const declared = turboSpec('react-native-view-shot/src/specs/NativeRNViewShot.ts');
  return app.bridge.expose('RNViewShot', members, { declared });
}
