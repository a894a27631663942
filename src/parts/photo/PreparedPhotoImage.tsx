import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PreparedPhoto } from '@/domain/photo/photo';
import { storedType } from '@/domain/photo/storedType';

import type { PhotoProps } from './photoProps';
import { Picture } from './Picture';

// Few enough to pass as the arguments of one call.
const CHUNK = 8192;

function dataUri(bytes: Uint8Array): string {
  let binary = '';
  for (let at = 0; at < bytes.length; at += CHUNK) {
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + CHUNK)) as string;
  }
  return `data:${storedType(bytes)?.mime};base64,${btoa(binary)}`;
}

/** A photo that is not stored yet. It is drawn from memory, so it leaves no file behind. */
export function PreparedPhotoImage({
  photo,
  variant,
  style,
  fit = 'cover',
  label,
  onShape,
}: PhotoProps & { photo: PreparedPhoto }): ReactElement {
  const bytes = photo[variant];
  const uri = useMemo(() => dataUri(bytes), [bytes]);
  return (
    <View style={[styles.frame, style]}>
      <Picture uri={uri} fit={fit} label={label} onShape={onShape} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
