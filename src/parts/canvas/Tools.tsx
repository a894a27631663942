import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import LayersDown from 'lucide-react-native/icons/layers-arrow-down';
import LayersUp from 'lucide-react-native/icons/layers-arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { KeyboardEvent, ReactElement } from 'react';
import { Platform } from 'react-native';

import type { Step } from '@/domain/canvas/handling';
import { label } from '@/text/label';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space, themedStyles, TOUCH_TARGET } from '@/ui/theme';

type Tool = readonly [step: Step, name: MessageDescriptor, icon: LucideIcon];

const GROUPS: readonly { name?: MessageDescriptor; tools: readonly Tool[] }[] = [
  {
    name: msg({ message: 'Size', context: 'of a piece in a picture' }),
    tools: [
      ['smaller', msg`Make smaller`, Minus],
      ['larger', msg`Make larger`, Plus],
    ],
  },
  {
    name: msg({ message: 'Turn', context: 'rotation of a piece in a picture' }),
    tools: [
      ['turn-left', msg`Turn counterclockwise`, RotateCcw],
      ['turn-right', msg`Turn clockwise`, RotateCw],
    ],
  },
  {
    name: msg({ message: 'Layer', context: 'of a piece in a picture' }),
    tools: [
      ['backward', msg`Send backward`, LayersDown],
      ['forward', msg`Bring forward`, LayersUp],
    ],
  },
  {
    tools: [
      ['left', msg`Move left`, ArrowLeft],
      ['up', msg`Move up`, ArrowUp],
      ['down', msg`Move down`, ArrowDown],
      ['right', msg`Move right`, ArrowRight],
    ],
  },
];

const KEYS: Readonly<Record<string, Step>> = {
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
  '-': 'smaller',
  '+': 'larger',
  '=': 'larger',
  ',': 'turn-left',
  '.': 'turn-right',
  '[': 'backward',
  ']': 'forward',
  PageDown: 'backward',
  PageUp: 'forward',
};

/** Props that give the tools' keys to a view and all within it, in a browser. */
export function toolKeys(onStep: (step: Step) => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      const step = KEYS[event.key];
      // With these held, the same keys zoom the page or leave it.
      if (!step || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      onStep(step);
    },
  };
}

interface ToolsProps {
  disabled: boolean;
  onStep: (step: Step) => void;
}

/** All that fingers can do to a piece, one tap at a time. */
export function Tools({ disabled, onStep }: ToolsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap justify="center" align="flex-start" style={styles.tools}>
      {GROUPS.map(({ name, tools }, index) => (
        <Column key={index} gap="none" align="center">
          <Row gap="none" style={name && styles.group}>
            {tools.map(([step, toolName, icon]) => (
              <IconButton
                key={step}
                label={label(toolName)}
                icon={icon}
                tone={name ? 'ink' : 'muted'}
                repeats
                disabled={disabled}
                onPress={() => onStep(step)}
              />
            ))}
          </Row>
          {name && (
            <Text aria-hidden variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
              {label(name)}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  // Three groups then fit across the narrowest phone.
  tools: { marginHorizontal: -space.sm },
  group: { borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.tile },
}));
