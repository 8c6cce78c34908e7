import type {ReactElement} from 'react';

import {EmptyState} from '../EmptyState';

export function NoMachinesFound({searchText}: {searchText: string}): ReactElement {
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title="No machines found"
      message={
        searchText.trim()
          ? 'Check the spelling, or search by location instead.'
          : 'There are none to choose here. Add machines in Setup.'
      }
    />
  );
}
