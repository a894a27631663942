import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { CAPSULE_SIZES, reachableSize } from '@/domain/capsule/propose';
import { YEAR_PARTS } from '@/domain/capsule/scope';
import type { Format } from '@/domain/format';
import type { Tag } from '@/domain/item/tag';
import { ChoiceSheet, type ChoiceSheetProps } from '@/parts/fields/ChoiceSheet';
import { useFormat } from '@/state/locale';
import { pieceCount } from '@/text/counts';
import { Chip, ChipStrip } from '@/ui/Chip';

import type { MonthRange } from './figureText';
import type { Capsule } from './useCapsule';

/** A chip that shows the present choice and opens the others. */
function Choice<T>(props: Omit<ChoiceSheetProps<T>, 'onClose'>): ReactElement {
  const { title, options, value } = props;
  const [isOpen, setOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        trailingIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ChoiceSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

export function monthRange(months: readonly number[], format: Format): MonthRange {
  const nameOf = (month = 0): string =>
    format.month(`2000-${String(month + 1).padStart(2, '0')}`, 'short');
  return { from: nameOf(months[0]), to: nameOf(months.at(-1)) };
}

export function monthsName(months: readonly number[], format: Format): string {
  const { from, to } = monthRange(months, format);
  return t({ message: `${from} to ${to}`, context: 'months' });
}

export function Choices({ capsule, tags }: { capsule: Capsule; tags: Tag[] }): ReactElement {
  const format = useFormat();
  const { request, material, draft, pieces, propose } = capsule;
  const usedTags = tags.filter((tag) => capsule.tagIds.has(tag.id));
  const reachable = CAPSULE_SIZES.map((size) => reachableSize(material, { ...draft, size }));
  const sizes = [...new Set([...reachable, pieces.length])].sort((a, b) => a - b);
  return (
    <ChipStrip>
      <Choice
        title={t({ message: 'Size', context: 'number of pieces' })}
        options={sizes.map((size) => ({ value: size, label: pieceCount(size) }))}
        value={pieces.length}
        onChange={(size) => propose({ size })}
      />
      <Choice
        title={t`Part of the year`}
        options={[
          { value: null, label: t`All year` },
          ...YEAR_PARTS.map((months) => ({ value: months, label: monthsName(months, format) })),
        ]}
        value={request.months}
        onChange={(months) => propose({ months })}
      />
      {usedTags.length > 0 && (
        <Choice
          title={t`Tag`}
          options={[
            { value: null, label: t`Any tag` },
            ...usedTags.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={request.tagId}
          onChange={(tagId) => propose({ tagId })}
        />
      )}
    </ChipStrip>
  );
}
