import type { ReactNode } from 'react';

/**
 * Content over the whole screen, open while it is mounted. It steps aside while another screen,
 * such as the paywall, is on top, so keep what was typed in the component that renders it.
 */
export interface LayerProps {
  label: string;
  /** Called for Escape, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}
