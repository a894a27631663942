import { useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const BROWSER_STEPS = [
  'Select the icon at the start of your browser’s address bar.',
  'Open the site’s settings or permissions, and set Camera to Allow.',
  'If it stays off, allow your browser to use the camera in your device’s privacy settings.',
];

/** Opens the app's system settings. A page cannot open a browser's, so there it shows the way. */
export function CameraSettingsLink(): ReactElement {
  const [showsSteps, setShowsSteps] = useState(false);
  return (
    <>
      <Button
        role="link"
        label="Open Settings"
        variant="quiet"
        onPress={() => (Platform.OS === 'web' ? setShowsSteps(true) : Linking.openSettings())}
      />
      {showsSteps && (
        <Sheet title="Allow the camera" onClose={() => setShowsSteps(false)}>
          {BROWSER_STEPS.map((step, index) => (
            <Text key={step}>{`${index + 1}. ${step}`}</Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
