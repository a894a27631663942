import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import { useGuardOnChange } from '../tapGuard/useGuardOnChange';
import { ToastHost } from '../toast';
import type { LayerProps } from './layerProps';

export function Layer({ label, onClose, children }: LayerProps): ReactElement {
  useGuardOnChange();
  return (
    <Modal transparent visible={useIsFocused()} aria-label={label} onRequestClose={onClose}>
      {children}
      <ToastHost />
    </Modal>
  );
}
