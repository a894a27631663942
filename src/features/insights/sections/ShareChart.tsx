import { msg, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import type { Share } from '@/domain/insights/shares';
import { useFormat } from '@/state/locale';
import { shareText } from '@/text/figures';
import { label } from '@/text/label';
import { Button } from '@/ui/Button';
import { Donut } from '@/ui/charts/Donut';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

import { BarRow, FIGURE_COLUMN } from '../BarRow';

interface ShareChartProps<Key extends string> {
  shares: Share<Key>[];
  nameOf: (key: Key) => string;
  fillOf: (key: Key) => string;
  /** The group that the finding names. Without one, the rings show the largest. */
  leadKey: Key | undefined;
  /** Adds each group's number of items to its name. */
  counted?: boolean;
  /** Hides the groups past the first few behind a button with this label. */
  moreLabel?: string;
  onOpen: (key: Key) => void;
}

const MEASURES = [
  {
    field: 'itemShare',
    title: msg`What you own`,
    heading: msg({ message: 'Own', context: 'column: share owned' }),
    tone: 'muted',
  },
  {
    field: 'wearShare',
    title: msg`What you wear`,
    heading: msg({ message: 'Wear', context: 'column: share worn' }),
    tone: 'accent',
  },
] as const;
const FIRST_ROWS = 5;

function describeRow(group: string, [owned = '', worn]: readonly string[]): string {
  return worn === undefined
    ? t`${group}: ${owned} of what you own`
    : t`${group}: ${owned}, ${worn} of what you own and what you wear`;
}

/** Owned beside worn, as two pies and as paired bars. */
export function ShareChart<Key extends string>({
  shares,
  nameOf,
  fillOf,
  leadKey,
  counted,
  moreLabel,
  onOpen,
}: ShareChartProps<Key>): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const [isExpanded, setExpanded] = useState(moreLabel === undefined);
  const lead = shares.find(({ key }) => key === leadKey) ?? shares[0];
  const hasWears = shares.some((share) => share.wears > 0);
  const measures = MEASURES.slice(0, hasWears ? 2 : 1).map((measure) => ({
    ...measure,
    title: label(measure.title),
    heading: label(measure.heading),
  }));

  const longest = Math.max(...shares.flatMap((share) => [share.itemShare, share.wearShare]));
  const groups = shares.map((share) => ({
    share,
    name: nameOf(share.key),
    fill: fillOf(share.key),
    onPress: () => onOpen(share.key),
  }));
  const rows = groups.filter(
    ({ share }, rank) => isExpanded || rank < FIRST_ROWS || share === lead,
  );

  return (
    <>
      <Row gap="lg" align="flex-start">
        {measures.map(({ field, title, tone }) => (
          <Column key={field} gap="sm" align="center" grow>
            <Donut
              size={156}
              label={`${title}: ${groups.map(({ share, name }) => `${name} ${shareText(share[field], format)}`).join(', ')}`}
              figure={shareText(lead?.[field] ?? 0, format)}
              caption={lead && nameOf(lead.key)}
              slices={groups.map(({ share, fill, onPress }) => ({
                key: share.key,
                value: share[field],
                outlined: true,
                onPress,
                fill,
              }))}
            />
            <Text variant="captionStrong" tone={tone} center>
              {title}
            </Text>
          </Column>
        ))}
      </Row>
      <Column gap="none">
        <Row aria-hidden gap="none" justify="flex-end">
          {measures.map(({ heading, tone }) => (
            <Text key={heading} variant="captionStrong" tone={tone} style={FIGURE_COLUMN}>
              {heading}
            </Text>
          ))}
        </Row>
        {rows.map(({ share, name, fill, onPress }) => {
          const heading = counted ? `${name} (${format.number(share.items)})` : name;
          const figures = measures.map(({ field }) => shareText(share[field], format));
          return (
            <BarRow
              key={share.key}
              name={heading}
              label={describeRow(heading, figures)}
              swatch={fill}
              figures={figures}
              bars={measures.map(({ field, tone }) => ({
                length: share[field] / longest,
                fill: tone === 'accent' ? colors.accent : colors.outline,
              }))}
              onPress={onPress}
            />
          );
        })}
        {moreLabel !== undefined && rows.length < groups.length && (
          <Button label={moreLabel} variant="quiet" onPress={() => setExpanded(true)} />
        )}
      </Column>
    </>
  );
}
