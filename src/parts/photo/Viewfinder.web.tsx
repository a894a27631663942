import { plural, t } from '@lingui/core/macro';
import CameraIcon from 'lucide-react-native/icons/camera';
import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';

import { captureFrame } from '@/device/photo/camera.web';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import type { CameraOptions } from './camera';
import { FullScreen } from './FullScreen';

interface ViewfinderProps extends CameraOptions {
  stream: MediaStream;
  onClose: () => void;
}

const VIDEO: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

/** The browser's live camera. */
export function Viewfinder({ stream, many, onPicked, onClose }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [phase, setPhase] = useState<'starting' | 'live' | 'capturing'>('starting');
  const [shots, setShots] = useState(0);

  // Leaving the screen, as with the browser's Back button, must turn the camera off too.
  useEffect(() => onClose, [onClose]);

  async function capture(): Promise<void> {
    setPhase('capturing');
    onPicked(await captureFrame(video.current!).finally(() => setPhase('live')));
    setShots(shots + 1);
    if (!many) onClose();
  }

  return (
    <FullScreen
      title={t`Camera`}
      onClose={onClose}
      footer={
        <>
          <Text variant="detail" tone="muted" center role="status">
            {shots === 0
              ? t`A plain background and daylight work best.`
              : plural(shots, { one: '# taken', other: '# taken' })}
          </Text>
          <Button
            label={t`Capture`}
            icon={CameraIcon}
            disabled={phase === 'starting'}
            busy={phase === 'capturing'}
            onPress={capture}
          />
          {shots > 0 && <Button label={t`Done`} variant="secondary" onPress={onClose} />}
        </>
      }
    >
      <video
        ref={(element) => {
          video.current = element;
          if (element && element.srcObject !== stream) element.srcObject = stream;
        }}
        aria-label={t`What the camera sees`}
        autoPlay
        muted
        playsInline
        style={VIDEO}
        onLoadedData={() => setPhase('live')}
      />
    </FullScreen>
  );
}
