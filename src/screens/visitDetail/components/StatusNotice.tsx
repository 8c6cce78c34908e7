import type {ReactElement} from 'react';

import {Notice} from '../../../components/Notice';
import type {SyncState} from '../../../features/localEntries/entryTypes';
import {useAppNavigation} from '../../../navigation/rootStack';
import type {ShownVisit} from '../shownVisit';

interface StatusNoticeProps {
  visit: ShownVisit;
  syncState: SyncState | undefined;
}

/** Explains why a visit does not count in Sales, or not yet. */
export function StatusNotice({visit, syncState}: StatusNoticeProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (syncState === 'failed') {
    return (
      <Notice
        tone="danger"
        message="This visit was not accepted. It’s still on this phone."
        action={{
          label: 'See why',
          onPress: () => navigation.navigate('Uploads', undefined, {pop: true}),
        }}
      />
    );
  }
  if (syncState === 'local') {
    return <Notice tone="accent" message="Saved on this phone. It uploads when there’s signal." />;
  }
  if (visit.isVoided) {
    return <Notice tone="warning" message="This visit no longer counts in levels or Sales." />;
  }
  if (visit.kind === 'leveling') {
    return <Notice tone="accent" message="Leveling sets the levels and records no sales." />;
  }
  return null;
}
