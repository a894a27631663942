import { msg, t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { ALL_TIME, isYear, type Period } from '@/domain/insights/period';
import { label } from '@/text/label';
import { Chip, ChipStrip } from '@/ui/Chip';
import { Row } from '@/ui/layout';

import { DatesSheet } from './DatesSheet';

const PRESETS = [
  { period: ALL_TIME, name: msg`All time` },
  { period: '90d', name: msg({ message: '90 days', context: 'the last 90 days' }) },
  { period: '365d', name: msg({ message: '1 year', context: 'the last 365 days' }) },
];

interface PeriodPickerProps {
  value: Period;
  /** Those with an outfit, oldest first. */
  years: readonly string[];
  onChange: (period: Period) => void;
}

export function PeriodPicker({ value, years, onChange }: PeriodPickerProps): ReactElement {
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <ChipStrip>
        <Row role="radiogroup" aria-label={t({ message: 'Period', context: 'of time' })}>
          {PRESETS.map(({ period, name }) => (
            <Chip
              key={period}
              role="radio"
              label={label(name)}
              selected={period === value}
              onPress={() => onChange(period)}
            />
          ))}
          <Chip
            role="radio"
            repeats={false}
            label={isYear(value) ? value : t({ message: 'Dates', context: 'of a period' })}
            trailingIcon={ChevronDown}
            selected={!PRESETS.some(({ period }) => period === value)}
            onPress={() => setChoosing(true)}
          />
        </Row>
      </ChipStrip>
      {isChoosing && (
        <DatesSheet
          value={value}
          years={years}
          onChoose={(period) => {
            onChange(period);
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
