import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Weather } from '@/domain/suggestions/climate';

import { label } from './label';

const WEATHER_LABELS: Readonly<Record<Weather, MessageDescriptor>> = {
  cold: msg({ message: 'Cold', context: 'weather' }),
  mild: msg({ message: 'Mild', context: 'weather' }),
  hot: msg({ message: 'Hot', context: 'weather' }),
};

export function weatherLabel(weather: Weather): string {
  return label(WEATHER_LABELS[weather]);
}
