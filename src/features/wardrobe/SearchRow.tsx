import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/ui/Button';
import { SearchField } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { space } from '@/ui/theme';

import { AddButtons } from './AddButtons';
import type { WardrobeView } from './useWardrobeView';

interface SearchRowProps {
  view: WardrobeView;
  itemCount: number;
  /** Left out while selecting, when the search has the row to itself. */
  onSelect?: () => void;
}

export function SearchRow({ view, itemCount, onSelect }: SearchRowProps): ReactElement {
  return (
    <Row gap="none">
      <Row grow style={onSelect && styles.search}>
        <SearchField value={view.query} onChangeText={view.setQuery} />
        {view.query === '' && (
          <IconButton
            label={t`Do I already own this?`}
            icon={ScanSearch}
            tone="muted"
            style={styles.byPhoto}
            onPress={() => router.push('/similar')}
          />
        )}
      </Row>
      {onSelect && (
        <>
          <IconButton label={t`Select`} icon={CircleCheck} onPress={onSelect} />
          <AddButtons compact itemCount={itemCount} />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { marginRight: space.xs },
  byPhoto: { position: 'absolute', right: 0 },
});
