import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {resumeVisit} from '../../features/visits/visitThunks';
import {useAppDispatch} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/rootStack';
import {LevelingDraftSheet} from '../leveling/LevelingDraftSheet';
import {StopVisit} from './components/StopVisit';

function ResumedVisit({navigation, route}: ScreenProps<'ResumeVisit'>): ReactElement {
  const dispatch = useAppDispatch();
  const [draft] = useState(() => dispatch(resumeVisit(route.params.visitId)));

  if (draft?.kind === 'service') {
    return <StopVisit initialDraft={draft} />;
  }
  if (draft) {
    return (
      <Screen title={draft.machine.name} subtitle={draft.machine.locationText}>
        <LevelingDraftSheet initialDraft={draft} onClose={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen title="Visit">
      <EmptyState
        icon="checkmark-done-outline"
        title="Nothing left to do"
        message="This visit has already been saved or discarded.">
        <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

/** Continues a draft after the app was killed, or fixes a visit that the server refused. */
export function ResumeVisitScreen(props: ScreenProps<'ResumeVisit'>): ReactElement {
  // The key loads the draft again on return, because a screen above this one may have changed it.
  return <ResumedVisit key={String(useIsFocused())} {...props} />;
}
