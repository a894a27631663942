import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditDayScreen } from '@/features/log/EditDayScreen';

export default function EditPlanRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  return <EditDayScreen key={date} day={date} part="plan" />;
}
