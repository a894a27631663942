import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CollectionScreen } from '@/features/collections/CollectionScreen';

export default function CollectionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CollectionScreen id={id} />;
}
