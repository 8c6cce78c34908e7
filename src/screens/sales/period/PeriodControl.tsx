import {type ReactElement, useState} from 'react';

import {type Segment, SegmentedControl} from '../../../components/SegmentedControl';
import {Column} from '../../../components/Stack';
import type {Period} from '../../../domain/periods';
import type {PeriodPreset} from '../salesSelection';
import {PeriodSheet} from './PeriodSheet';

const SEGMENTS: Segment<PeriodPreset | 'custom'>[] = [
  {value: 'last7Days', label: '7 days'},
  {value: 'last30Days', label: '30 days'},
  {value: 'custom', label: 'Custom'},
];

interface PeriodControlProps {
  value: PeriodPreset | Period;
  onChange: (value: PeriodPreset | Period) => void;
}

export function PeriodControl({value, onChange}: PeriodControlProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPreset = typeof value === 'string';
  return (
    <Column>
      <SegmentedControl
        segments={SEGMENTS}
        value={isPreset ? value : 'custom'}
        onChange={segment => (segment === 'custom' ? setIsSheetOpen(true) : onChange(segment))}
      />
      {isSheetOpen && (
        <PeriodSheet
          initialPeriod={isPreset ? null : value}
          onApply={period => {
            setIsSheetOpen(false);
            onChange(period);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
