import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import LockIcon from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';

import { GROUPINGS, type Grouping } from '@/domain/item/groups';
import { SORT_LOCKS, SORTS, type Sort } from '@/domain/item/sort';
import { useIsPremium } from '@/state/entitlement';
import { fieldLabel } from '@/text/fields';
import { label } from '@/text/label';
import { List, ListRow } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { FieldFrame } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { RadioGroup } from '@/ui/RadioGroup';
import { Sheet } from '@/ui/Sheet';

import type { WardrobeView } from './useWardrobeView';

const TITLES: Readonly<Record<Sort, MessageDescriptor>> = {
  newest: msg`Newest`,
  name: msg`Name`,
  color: msg`Color`,
  'most-worn': msg`Most worn`,
  'least-worn': msg`Least worn`,
  'last-worn': msg`Last worn`,
  price: msg`Price`,
  'cost-per-wear': msg`Cost per wear`,
};

const groupingLabel = (by: Grouping): string => (by === 'none' ? t`No groups` : fieldLabel(by));

function SortSheet({ view, onClose }: { view: WardrobeView; onClose: () => void }): ReactElement {
  const isPremium = useIsPremium();
  return (
    <Sheet title={t`Sort by`} onClose={onClose}>
      <List role="radiogroup" aria-label={t`Sort by`}>
        {SORTS.map((option) => {
          const isLocked = !isPremium && SORT_LOCKS[option] !== undefined;
          const mark = isLocked ? LockIcon : option === view.sort && Check;
          const title = label(TITLES[option]);
          return (
            <ListRow
              key={option}
              role="radio"
              aria-checked={option === view.sort}
              title={title}
              label={isLocked ? t`${title}, Premium` : title}
              trailing={mark && <Icon icon={mark} tone={isLocked ? 'muted' : 'accent'} />}
              onPress={() => {
                onClose();
                return view.chooseSort(option);
              }}
            />
          );
        })}
      </List>
      <FieldFrame label={t`Group by`}>
        <RadioGroup
          label={t`Group by`}
          options={GROUPINGS}
          labelOf={groupingLabel}
          value={view.grouping}
          onChange={(option) => {
            onClose();
            view.setGrouping(option);
          }}
        />
      </FieldFrame>
    </Sheet>
  );
}

/** The grid's order and its groups. */
export function SortChip({ view }: { view: WardrobeView }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={t({ message: 'Sort', context: 'verb' })}
        trailingIcon={ArrowUpDown}
        selected={view.sort !== 'newest' || view.grouping !== 'none'}
        onPress={() => setOpen(true)}
      />
      {isOpen && <SortSheet view={view} onClose={() => setOpen(false)} />}
    </>
  );
}
