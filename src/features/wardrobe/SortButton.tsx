import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import LockIcon from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';

import { SORT_LOCKS, SORTS, type Sort } from '@/domain/item/sort';
import { useIsPremium } from '@/state/entitlement';
import { IconButton } from '@/ui/Button';
import { List, ListRow } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';

const TITLES: Readonly<Record<Sort, string>> = {
  newest: 'Newest',
  'most-worn': 'Most worn',
  'least-worn': 'Least worn',
  'last-worn': 'Last worn',
  price: 'Price',
  'cost-per-wear': 'Cost per wear',
};

interface SortButtonProps {
  sort: Sort;
  onChoose: (sort: Sort) => Promise<void>;
}

export function SortButton({ sort, onChoose }: SortButtonProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const isPremium = useIsPremium();
  return (
    <>
      <IconButton
        label="Sort"
        icon={ArrowUpDown}
        tone={sort === 'newest' ? 'ink' : 'accent'}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Sort by" onClose={() => setOpen(false)}>
          <List role="radiogroup" aria-label="Sort by">
            {SORTS.map((option) => {
              const isLocked = !isPremium && SORT_LOCKS[option] !== undefined;
              const mark = isLocked ? LockIcon : option === sort && Check;
              return (
                <ListRow
                  key={option}
                  role="radio"
                  aria-checked={option === sort}
                  title={TITLES[option]}
                  label={isLocked ? `${TITLES[option]}, Premium` : TITLES[option]}
                  trailing={mark && <Icon icon={mark} tone={isLocked ? 'muted' : 'accent'} />}
                  onPress={() => {
                    setOpen(false);
                    return onChoose(option);
                  }}
                />
              );
            })}
          </List>
        </Sheet>
      )}
    </>
  );
}
