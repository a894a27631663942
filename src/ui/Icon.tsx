import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import type { Tone } from './Text';
import { useColors } from './theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  tone = 'ink',
  filled,
}: IconProps): ReactElement {
  const color = useColors()[tone];
  const drawing = {
    size,
    color,
    fill: filled ? color : 'none',
    strokeWidth: 1.75,
    style: { flexShrink: 0 },
  };
  return <Glyph aria-hidden {...drawing} />;
});
