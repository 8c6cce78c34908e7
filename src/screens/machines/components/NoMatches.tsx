import type {ReactElement} from 'react';

import {EmptyState} from '../../../components/EmptyState';
import {NoMachinesFound} from '../../../components/machines/NoMachinesFound';

/** Replaces a list that the search, or else the "Needs service" filter, has emptied. */
export function NoMatches({searchText}: {searchText: string}): ReactElement {
  if (searchText.trim()) {
    return <NoMachinesFound searchText={searchText} />;
  }
  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title="Nothing needs service"
      message="A machine appears here when it runs low or its visit is due."
    />
  );
}
