import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const browserSteps = (): string[] => [
  t`1. Select the icon at the start of your browser’s address bar.`,
  t`2. Open the site’s settings or permissions, and set Camera to Allow.`,
  t`3. If it stays off, allow your browser to use the camera in your device’s privacy settings.`,
];

/** Opens the app's system settings. A page cannot open a browser's, so there it shows the way. */
export function CameraSettingsLink(): ReactElement {
  const [showsSteps, setShowsSteps] = useState(false);
  return (
    <>
      <Button
        role="link"
        label={t`Open Settings`}
        variant="quiet"
        onPress={() => (Platform.OS === 'web' ? setShowsSteps(true) : Linking.openSettings())}
      />
      {showsSteps && (
        <Sheet title={t`Allow the camera`} onClose={() => setShowsSteps(false)}>
          {browserSteps().map((step) => (
            <Text key={step}>{step}</Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
