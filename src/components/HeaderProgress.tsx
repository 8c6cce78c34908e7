import type {ReactElement} from 'react';

import {AppText} from './AppText';
import {ProgressBar} from './ProgressBar';
import {Column, Row} from './Stack';

interface HeaderProgressProps {
  label: string;
  detail: string;
  value: number;
  total: number;
}

export function HeaderProgress({label, detail, value, total}: HeaderProgressProps): ReactElement {
  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <AppText variant="secondary" color="onHeaderMuted" numberOfLines={1}>
            {label}
          </AppText>
        </Column>
        <AppText variant="secondary" color="onHeaderMuted">
          {detail}
        </AppText>
      </Row>
      <ProgressBar value={value} total={total} color="onHeader" trackColor="headerProgressTrack" />
    </Column>
  );
}
