import fc from 'fast-check';
import sharp from 'sharp';

import { UserError } from '@/domain/errors';
import { checkPhotoFile, checkPhotoLength } from '@/domain/photo/file';
import { jpegOrientation, withoutMetadata } from '@/domain/photo/jpeg';
import { MAX_PHOTO_BYTES } from '@/domain/photo/photo';

import { failureOf } from '../support/failures';
import {
  firstHalf,
  heicShell,
  locatedJpeg,
  motionPhoto,
  orientedJpeg,
  pngClaiming,
  quartered,
} from '../support/photos';

const FILES = {
  jpeg: () => quartered().jpeg().toBuffer(),
  'progressive jpeg': () => quartered().jpeg({ progressive: true }).toBuffer(),
  png: () => quartered().png().toBuffer(),
  webp: () => quartered().webp().toBuffer(),
  gif: () => quartered().gif().toBuffer(),
  avif: () => quartered().avif({ effort: 0 }).toBuffer(),
  heic: heicShell,
};

test.each(Object.entries(FILES))(
  'a %s is accepted whole and refused cut short',
  async (kind, make) => {
    const file = await make();
    expect(checkPhotoFile('a', file)).toEqual({
      type: kind.split(' ').pop(),
      width: 240,
      height: 320,
    });
    for (let length = 0; length < file.length; length += 7) {
      expect(await failureOf(() => checkPhotoFile('coat', file.subarray(0, length)))).toMatch(
        /“coat” is not a readable/,
      );
    }
  },
);

test('not a photo: half a JPEG is refused though its EXIF preview is whole', async () => {
  const preview = await quartered(16, 16).jpeg().toBuffer();
  const photo = await quartered(2400, 3200).jpeg().toBuffer();
  const exif = Buffer.concat([Buffer.from([0xff, 0xe1, 0, 0]), Buffer.from('Exif\0\0'), preview]);
  exif.writeUInt16BE(exif.length - 2, 2);
  const file = Buffer.concat([photo.subarray(0, 2), exif, photo.subarray(2)]);
  expect(checkPhotoFile('a.jpg', file).width).toBe(2400);
  expect(await failureOf(() => checkPhotoFile('a.jpg', firstHalf(file)))).toMatch(
    /part of the file is missing/,
  );
});

test('not a photo: text is refused by name', async () => {
  expect(await failureOf(() => checkPhotoFile('notes.jpg', Buffer.from('Buy socks')))).toMatch(
    /“notes.jpg” is not/,
  );
});

test('a motion photo is accepted', async () => {
  expect(checkPhotoFile('a.jpg', await motionPhoto()).type).toBe('jpeg');
});

test('the limits are 100 MB and 200 megapixels', async () => {
  expect(() => checkPhotoLength('a.jpg', MAX_PHOTO_BYTES)).not.toThrow();
  expect(await failureOf(() => checkPhotoLength('a.jpg', MAX_PHOTO_BYTES + 1))).toMatch(
    /“a.jpg” .* 100 MB/,
  );
  const [atLimit, past] = [await pngClaiming(20_000, 10_000), await pngClaiming(20_001, 10_000)];
  expect(checkPhotoFile('a.png', atLimit).width).toBe(20_000);
  expect(await failureOf(() => checkPhotoFile('a.png', past))).toMatch(/“a.png” .* 200 megapixels/);
});

test('a damaged file is accepted or refused, and never crashes the reader', async () => {
  const files = await Promise.all([locatedJpeg, ...Object.values(FILES)].map((make) => make()));
  const damage = fc.array(fc.tuple(fc.nat(300), fc.nat(255)), { maxLength: 12 });
  fc.assert(
    fc.property(fc.constantFrom(...files), damage, (file, changes) => {
      const bytes = new Uint8Array(file);
      for (const [at, value] of changes) bytes[at] = value;
      try {
        if (checkPhotoFile('a', bytes).type !== 'jpeg') return;
      } catch (error) {
        return expect(error).toBeInstanceOf(UserError);
      }
      expect([1, 2, 3, 4, 5, 6, 7, 8]).toContain(jpegOrientation(bytes));
    }),
    { numRuns: 3000 },
  );
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])('orientation %i is read', async (orientation) => {
  expect(jpegOrientation(await orientedJpeg(orientation))).toBe(orientation);
});

test('orientation is read from big-endian EXIF too', () => {
  const exif = '457869660000 4d4d002a00000008 0001 0112000300000001 00060000 00000000';
  const jpeg = Buffer.from(`ffd8 ffe10022 ${exif} ffda0002`.replaceAll(' ', ''), 'hex');
  expect(jpegOrientation(jpeg)).toBe(6);
});

test('location: metadata is removed and the pixels stay', async () => {
  const located = await locatedJpeg();
  const clean = withoutMetadata(located);
  expect((await sharp(located).metadata()).exif).toBeDefined();
  expect((await sharp(clean).metadata()).exif).toBeUndefined();
  expect((await sharp(clean).raw().toBuffer()).equals(await sharp(located).raw().toBuffer())).toBe(
    true,
  );
});

const repeated = (hex: string, times: number) => Buffer.alloc((hex.length / 2) * times, hex, 'hex');
const inserted = (file: Buffer, at: number, filler: Buffer) =>
  Buffer.concat([file.subarray(0, at), filler, file.subarray(at)]);

/** Each adds so many empty parts to a good file. */
const PADDED: Record<string, (times: number) => Promise<Buffer>> = {
  'JPEG segments': async (times) => inserted(await FILES.jpeg(), 2, repeated('fffe0002', times)),
  'JPEG fill bytes': async (times) => inserted(await FILES.jpeg(), 2, repeated('ff', times)),
  'false JPEG endings': async (times) => Buffer.concat([await FILES.jpeg(), repeated('d9', times)]),
  'PNG chunks': async (times) =>
    inserted(await FILES.png(), 33, repeated('000000006162436400000000', times)),
  'GIF frames': async (times) =>
    inserted(await FILES.gif(), -1, repeated('2c0000000001000100000202440100', times)),
  'WebP chunks': async (times) => {
    const file = Buffer.concat([await FILES.webp(), repeated('4a554e4b00000000', times)]);
    file.writeUInt32LE(file.length - 8, 4);
    return file;
  },
  'AVIF boxes': async (times) => {
    const file = await FILES.avif();
    return inserted(file, file.readUInt32BE(0), repeated('0000000866726565', times));
  },
};

test.each(Object.entries(PADDED))('some %s are accepted, and millions refused', async (_, make) => {
  expect(checkPhotoFile('a', await make(500))).toMatchObject({ width: 240, height: 320 });
  const absurd = await make(2_000_000);
  expect(await failureOf(() => checkPhotoFile('a', absurd))).toMatch(/“a” is not a readable photo/);
});

test('a JPEG with 20 MB of metadata before the picture is accepted, and stripped', async () => {
  const jpeg = await FILES.jpeg();
  const segment = Buffer.concat([Buffer.from('ffe1ffff', 'hex'), Buffer.alloc(0xffff - 2)]);
  const file = inserted(jpeg, 2, Buffer.alloc(segment.length * 320, segment));
  expect(checkPhotoFile('a', file).width).toBe(240);
  expect(jpeg.equals(withoutMetadata(file))).toBe(true);
});

test('a HEIC that is described after a large picture is accepted', async () => {
  const shell = await heicShell();
  const media = Buffer.alloc(5_000_000);
  media.writeUInt32BE(media.length);
  media.write('mdat', 4);
  expect(checkPhotoFile('a', inserted(shell, shell.readUInt32BE(0), media)).width).toBe(240);
});
