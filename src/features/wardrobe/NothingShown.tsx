import { t } from '@lingui/core/macro';
import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { ARCHIVED } from '@/domain/item/filters';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import type { WardrobeView } from './useWardrobeView';

interface NothingShownProps {
  view: WardrobeView;
  onShowEverything: () => void;
}

/** Why the grid is empty, although there are items. */
export function NothingShown({ view, onShowEverything }: NothingShownProps): ReactElement {
  if (view.archivedMatches > 0) {
    return (
      <EmptyState
        icon={Archive}
        title={view.isNarrowed ? t`Only archived items match` : t`Everything is archived`}
      >
        <Button
          label={t`Show archived`}
          variant="secondary"
          onPress={() => view.toggleFilter(ARCHIVED)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={SearchX} title={t`No matches`} message={t`Try fewer words or filters.`}>
      <Button label={t`Show everything`} variant="secondary" onPress={onShowEverything} />
    </EmptyState>
  );
}
