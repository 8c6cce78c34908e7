import type {ReactElement} from 'react';

import {EmptyState} from '../../../components/EmptyState';

export function NoVisitsState(): ReactElement {
  return (
    <EmptyState
      icon="stats-chart-outline"
      title="Sales appear after the first completed visit"
      message="Fillrun works out what sold from your drivers’ counts."
    />
  );
}
