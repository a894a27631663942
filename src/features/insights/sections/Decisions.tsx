import { msg, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';

import { useIsPremium } from '@/state/entitlement';
import { requestUnlock } from '@/state/unlock';
import { label } from '@/text/label';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTextScale } from '@/ui/textScale';
import { RADIUS, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const TOOLS = [
  {
    feature: 'declutter',
    icon: PackageOpen,
    title: msg`Declutter review`,
    detail: msg`Keep or let go, one item at a time.`,
  },
  {
    feature: 'capsule',
    icon: Layers,
    title: msg`Capsule builder`,
    detail: msg`The few pieces that dress most days.`,
  },
] as const;

function toolName(title: string, detail: string, isOpen: boolean): string {
  return isOpen ? t`${title}. ${detail}` : t`${title}. ${detail} Locked.`;
}

/** The ways from the figures to a decision. */
export function Decisions(): ReactElement {
  const styles = useStyles();
  const flexBasis = 130 * useTextScale();
  const isPremium = useIsPremium();
  async function open(feature: (typeof TOOLS)[number]['feature']): Promise<void> {
    if (isPremium || (await requestUnlock(feature))) router.navigate(`/${feature}`);
  }
  return (
    <Row gap="md" align="stretch" wrap>
      {TOOLS.map(({ feature, icon, title, detail }) => (
        <Touchable
          key={feature}
          label={toolName(label(title), label(detail), isPremium)}
          onPress={() => open(feature)}
          style={[styles.tool, { flexBasis }]}
        >
          <Row justify="space-between" style={styles.icons}>
            <Icon icon={icon} tone="accent" size={26} />
            <Icon icon={isPremium ? ArrowRight : Lock} tone="accent" size={18} />
          </Row>
          <Text variant="label">{label(title)}</Text>
          <Text variant="caption" tone="muted">
            {label(detail)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    padding: space.lg,
    gap: 2,
    borderRadius: RADIUS,
    backgroundColor: colors.accentWash,
  },
  icons: { marginBottom: space.sm },
}));
