import type {ReactNode} from 'react';

import {ErrorState} from './ErrorState';
import {ScrollBody} from './ScrollBody';
import {ListSkeleton} from './Skeleton';

interface QueryContentProps<Data> {
  query: {currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown};
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A screen's body for an RTK Query result: its data, or else its error, or else a skeleton. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  const hasFailed = query.error !== undefined && !query.isFetching;
  return (
    <ScrollBody>
      {hasFailed ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton}
    </ScrollBody>
  );
}
