import {useEffect} from 'react';
import {useStore} from 'react-redux';

import type {VisitDraft} from '../../domain/visitDraft';
import {useAppNavigation} from '../../navigation/rootStack';
import type {RootState} from '../../store';
import {selectOpenDraft} from './visitSelectors';

// A draft that crashes the Stop screen must not be reopened each time the error boundary resets.
const reopenedDrafts = new WeakSet<VisitDraft>();

/** On mount, returns to the visit that was on screen when the app was killed. */
export function useReopenVisit(): void {
  const store = useStore<RootState>();
  const navigation = useAppNavigation();
  useEffect(() => {
    const draft = selectOpenDraft(store.getState());
    if (draft && !reopenedDrafts.has(draft)) {
      reopenedDrafts.add(draft);
      navigation.navigate('ResumeVisit', {visitId: draft.id});
    }
  }, [navigation, store]);
}
