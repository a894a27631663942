import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addMonths, type Month } from '@/domain/day';
import { capitalize } from '@/domain/text';
import { useFormat } from '@/state/locale';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { RADIUS, space, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface MonthHeadingProps {
  month: Month;
  onChangeMonth: (month: Month) => void;
  /** While a month is being picked, the arrows step by years. */
  isPicking: boolean;
  onToggle: () => void;
}

export function MonthHeading({
  month,
  onChangeMonth,
  isPicking,
  onToggle,
}: MonthHeadingProps): ReactElement {
  const title = capitalize(useFormat().month(month));
  const step = isPicking ? 12 : 1;
  return (
    <Row gap="none" style={styles.heading}>
      <View role="heading" aria-level={2} style={styles.title}>
        <Touchable label={title} aria-expanded={isPicking} onPress={onToggle} style={styles.button}>
          <Text variant="title" aria-live="polite" style={styles.text}>
            {title}
          </Text>
          <Icon icon={isPicking ? ChevronUp : ChevronDown} tone="accent" size={18} />
        </Touchable>
      </View>
      <IconButton
        label={isPicking ? t`Previous year` : t`Previous month`}
        repeats
        icon={ChevronLeft}
        onPress={() => onChangeMonth(addMonths(month, -step))}
      />
      <IconButton
        label={isPicking ? t`Next year` : t`Next month`}
        repeats
        icon={ChevronRight}
        onPress={() => onChangeMonth(addMonths(month, step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginRight: -space.md },
  title: { flex: 1, alignItems: 'flex-start' },
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  text: { flexShrink: 1 },
});
