import type {ReactElement} from 'react';

import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {useMembership} from '../../../hooks/useMembership';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {api} from '../../../services/generatedApi';
import {mergeVisits} from '../history';
import {useLocalVisits} from '../useLocalVisits';
import {VisitRow} from './VisitRow';

export function VisitsTab({machineId}: {machineId: string}): ReactElement {
  const {displayName} = useMembership().member;
  const query = usePagedQuery(api.endpoints.listVisits, {machineId});
  const localVisits = useLocalVisits(machineId);
  return (
    <PagedList
      query={{...query, items: mergeVisits(query.items, localVisits, displayName)}}
      getKey={visit => visit.id}
      renderItem={visit => <VisitRow visit={visit} />}
      emptyState={
        <EmptyState
          icon="time-outline"
          title="No visits yet"
          message="Tap Visit now to count and fill this machine for the first time."
        />
      }
    />
  );
}
