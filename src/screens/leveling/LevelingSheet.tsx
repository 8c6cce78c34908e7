import {type ReactElement, useState} from 'react';

import {ConfirmSheet} from '../../components/ConfirmSheet';
import {getDraftLines} from '../../domain/visitDraft';
import {selectMachineDraft} from '../../features/visits/visitSelectors';
import {openVisitDraft} from '../../features/visits/visitThunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useAppNavigation} from '../../navigation/rootStack';
import type {Machine} from '../../services/generatedApi';
import {LevelingDraftSheet} from './LevelingDraftSheet';

interface LevelingSheetProps {
  machine: Machine;
  onClose: () => void;
}

/** Sets the machine's levels to a count, with no fill and no sales. */
export function LevelingSheet({machine, onClose}: LevelingSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const serviceDraft = useAppSelector(state => selectMachineDraft(state, machine.id, 'service'));
  const [initialDraft] = useState(() => dispatch(openVisitDraft({machine, kind: 'leveling'})));

  function resumeServiceVisit(): void {
    onClose();
    navigation.navigate('Stop', {machineId: machine.id});
  }

  // The open counts would be completed after the leveling, and their sales measured against it.
  if (serviceDraft && getDraftLines(serviceDraft).length > 0) {
    return (
      <ConfirmSheet
        title="Finish your visit first"
        message="You’ve started counting this machine. Leveling now would change that visit’s sales, so complete or discard it first."
        confirm={{label: 'Open visit', onPress: resumeServiceVisit}}
        onCancel={onClose}
      />
    );
  }
  return <LevelingDraftSheet initialDraft={initialDraft} onClose={onClose} />;
}
