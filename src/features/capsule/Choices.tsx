import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { CAPSULE_SIZES } from '@/domain/capsule/propose';
import { YEAR_PARTS } from '@/domain/capsule/scope';
import type { Format } from '@/domain/format';
import type { Tag } from '@/domain/item/tag';
import { ChoiceSheet, type ChoiceSheetProps } from '@/parts/fields/ChoiceSheet';
import { useFormat } from '@/state/locale';
import { Chip, ChipStrip } from '@/ui/Chip';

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

export function monthsName(months: readonly number[], format: Format): string {
  return [months[0], months.at(-1)]
    .map((month = 0) => format.month(`2000-${String(month + 1).padStart(2, '0')}`, 'short'))
    .join(' to ');
}

export function Choices({ capsule, tags }: { capsule: Capsule; tags: Tag[] }): ReactElement {
  const format = useFormat();
  const { request, propose } = capsule;
  const usedTags = tags.filter((tag) => tag.itemCount > 0);
  return (
    <ChipStrip>
      <Choice
        title="Size"
        options={CAPSULE_SIZES.map((size) => ({ value: size, label: `${size} pieces` }))}
        value={request.size}
        onChange={(size) => propose({ size })}
      />
      <Choice
        title="Part of the year"
        options={[
          { value: null, label: 'All year' },
          ...YEAR_PARTS.map((months) => ({ value: months, label: monthsName(months, format) })),
        ]}
        value={request.months}
        onChange={(months) => propose({ months })}
      />
      {usedTags.length > 0 && (
        <Choice
          title="Tag"
          options={[
            { value: null, label: 'Any tag' },
            ...usedTags.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={request.tagId}
          onChange={(tagId) => propose({ tagId })}
        />
      )}
    </ChipStrip>
  );
}
