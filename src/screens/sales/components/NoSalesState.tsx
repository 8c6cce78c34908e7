import type {ReactElement, ReactNode} from 'react';

import {EmptyState} from '../../../components/EmptyState';

export function NoSalesState({children}: {children?: ReactNode}): ReactElement {
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title="No sales in this period"
      message="A sale is dated by the visit that counted it. Try a longer period.">
      {children}
    </EmptyState>
  );
}
