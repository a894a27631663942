import { t } from '@lingui/core/macro';
import { usePathname } from 'expo-router';
import CameraIcon from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { Errand, PhotoSource, PickedPhoto } from '@/data/ports/photoPicker';
import { pickPhotos } from '@/device/photo/picker';
import { CameraSettingsLink } from '@/parts/photo/CameraSettingsLink';
import { useCamera } from '@/parts/photo/useCamera';
import { describeFailure } from '@/text/failures';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';

interface QuietPhotoButtonsProps {
  labels: Record<PhotoSource, string>;
  /** Picks several from the gallery. */
  many?: boolean;
  /** What the photo is for, should these buttons be gone when it comes. */
  entry: Omit<Errand, 'route'>;
  onPicked: (photos: PickedPhoto[]) => void;
  /** Android may restart the app while the camera is open, so save what was typed here. */
  beforeCamera?: () => Promise<void>;
}

function denied(source: PhotoSource): string {
  return source === 'camera'
    ? t`Camera permission is off. Allow it to photograph your clothes, or pick from your gallery instead. Photos stay on this device.`
    : t`Photo permission is off. Allow it to pick photos of your clothes, or use the camera instead. Photos stay on this device.`;
}

/** Camera and gallery under other names, for a photo that is not the screen's main one. */
export function QuietPhotoButtons({
  labels,
  many,
  entry,
  onPicked,
  beforeCamera,
}: QuietPhotoButtonsProps): ReactElement {
  const [problem, setProblem] = useState<{ message: string; hasSettings: boolean }>();
  const [isCopying, setCopying] = useState(false);
  const isShooting = useRef(false);
  const { shoot, viewfinder } = useCamera({ many: false, onPicked });
  const errand = { route: usePathname(), ...entry };

  async function fromCamera(): Promise<string> {
    if (isShooting.current) return 'closed';
    isShooting.current = true;
    await beforeCamera?.();
    return shoot(errand).finally(() => (isShooting.current = false));
  }

  async function fromGallery(): Promise<string> {
    setCopying(Platform.OS !== 'web');
    const result = await pickPhotos('gallery', { many, errand }).finally(() => setCopying(false));
    if (result.outcome === 'picked') onPicked(result.photos);
    return result.outcome;
  }

  async function pick(source: PhotoSource): Promise<void> {
    setProblem(undefined);
    try {
      const outcome = await (source === 'camera' ? fromCamera() : fromGallery());
      if (outcome === 'denied') setProblem({ message: denied(source), hasSettings: true });
    } catch (error) {
      setProblem({ message: describeFailure(error), hasSettings: source === 'camera' });
    }
  }

  return (
    <Column gap="sm">
      <Row wrap gap="none" justify="center">
        <Button
          label={labels.camera}
          variant="quiet"
          icon={CameraIcon}
          disabled={isCopying}
          onPress={() => pick('camera')}
        />
        <Button
          label={labels.gallery}
          variant="quiet"
          icon={Images}
          busy={isCopying}
          onPress={() => pick('gallery')}
        />
      </Row>
      {problem && <Notice error message={problem.message} />}
      {problem?.hasSettings && <CameraSettingsLink />}
      {viewfinder}
    </Column>
  );
}
