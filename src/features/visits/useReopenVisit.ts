import {useEffect} from 'react';
import {useStore} from 'react-redux';

import {useAppNavigation} from '../../navigation/rootStack';
import type {RootState} from '../../store';
import {selectOpenDraft} from './visitSelectors';

/** On mount, returns to the visit that was on screen when the app was killed. */
export function useReopenVisit(): void {
  const store = useStore<RootState>();
  const navigation = useAppNavigation();
  useEffect(() => {
    const draft = selectOpenDraft(store.getState());
    if (draft) {
      navigation.navigate('ResumeVisit', {visitId: draft.id});
    }
  }, [navigation, store]);
}
