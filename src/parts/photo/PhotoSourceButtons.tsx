import { t } from '@lingui/core/macro';
import { usePathname } from 'expo-router';
import CameraIcon from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Errand, PhotoSource, PickedPhoto } from '@/data/ports/photoPicker';
import { pickPhotos } from '@/device/photo/picker';
import { describeFailure } from '@/text/failures';
import { Button, type ButtonProps } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { createSignal, useSignal } from '@/ui/signal';

import { CameraSettingsLink } from './CameraSettingsLink';
import { CopyingStatus } from './CopyingStatus';
import { useReturnedPhotos } from './returnedPhotos';
import { useCamera } from './useCamera';

function denied(source: PhotoSource): string {
  return source === 'camera'
    ? t`Camera permission is off. Allow it to photograph your clothes, or pick from your gallery instead. Photos stay on this device.`
    : t`Photo permission is off. Allow it to pick photos of your clothes, or use the camera instead. Photos stay on this device.`;
}

/** A phone's gallery answers only once it has copied every photo, whichever screen asked. */
const galleryIsBusy = createSignal(false);

interface PhotoSourceButtonsProps {
  /** Picks several from the gallery, and shoots one after another with the camera. */
  many?: boolean;
  /** For a photo that is not the screen's main one. The camera then takes one at a time. */
  quietLabels?: Record<PhotoSource, string>;
  /** Puts one button under the other. */
  isStacked?: boolean;
  /** The filled button, on a screen that has no other. */
  main?: PhotoSource;
  onPicked: (photos: PickedPhoto[]) => void;
  /** The waiting entry that the photo is for, should these buttons be gone when it comes. */
  entry?: Omit<Errand, 'route'>;
  /** Android may restart the app while the camera is open, so save what was typed here. */
  beforeCamera?: () => Promise<void>;
}

export function PhotoSourceButtons({
  many = false,
  quietLabels,
  isStacked,
  main,
  onPicked,
  entry,
  beforeCamera,
}: PhotoSourceButtonsProps): ReactElement {
  const [problem, setProblem] = useState<{ message: string; hasSettings: boolean }>();
  const isShooting = useRef(false);
  const { shoot, viewfinder } = useCamera({ many: many && !quietLabels, onPicked });
  const isCopying = useSignal(galleryIsBusy);
  const errand = { route: usePathname(), ...entry };
  useReturnedPhotos(
    ({ entryId }) => entryId === undefined && entry === undefined,
    ({ photos }) => photos.length > 0 && onPicked(photos),
  );

  async function takePhoto(): Promise<void> {
    if (isShooting.current) return;
    isShooting.current = true;
    setProblem(undefined);
    try {
      await beforeCamera?.();
      if ((await shoot(errand)) === 'denied')
        setProblem({ message: denied('camera'), hasSettings: true });
    } catch (error) {
      // A camera that the system has turned off looks like no camera at all.
      setProblem({ message: describeFailure(error), hasSettings: true });
    } finally {
      isShooting.current = false;
    }
  }

  async function choosePhoto(): Promise<void> {
    galleryIsBusy.set(Platform.OS !== 'web');
    try {
      const result = await pickPhotos('gallery', { many, errand });
      if (result.outcome === 'cancelled') return;
      if (result.outcome === 'denied')
        return setProblem({ message: denied('gallery'), hasSettings: true });
      setProblem(undefined);
      onPicked(result.photos);
    } catch (error) {
      setProblem({ message: describeFailure(error), hasSettings: false });
    } finally {
      galleryIsBusy.set(false);
    }
  }

  const lookOf = (source: PhotoSource): Pick<ButtonProps, 'variant' | 'grow'> =>
    quietLabels
      ? { variant: 'quiet' }
      : { variant: source === main ? 'primary' : 'secondary', grow: true };
  return (
    <Column gap="sm">
      <Row
        wrap={!isStacked}
        gap={quietLabels ? 'none' : 'sm'}
        justify="center"
        style={isStacked && styles.stacked}
      >
        <Button
          label={quietLabels?.camera ?? t`Take photo`}
          icon={CameraIcon}
          {...lookOf('camera')}
          disabled={isCopying}
          onPress={takePhoto}
        />
        <Button
          label={quietLabels?.gallery ?? t`Choose from gallery`}
          icon={Images}
          {...lookOf('gallery')}
          busy={isCopying}
          onPress={choosePhoto}
        />
      </Row>
      {isCopying && !quietLabels && <CopyingStatus many={many} />}
      {problem && <Notice error message={problem.message} />}
      {problem?.hasSettings && <CameraSettingsLink />}
      {viewfinder}
    </Column>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
});
