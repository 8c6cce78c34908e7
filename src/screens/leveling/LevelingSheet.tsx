import {type ReactElement, useState} from 'react';

import {openVisitDraft} from '../../features/visits/visitThunks';
import {useAppDispatch} from '../../hooks/useStore';
import type {Machine} from '../../services/generatedApi';
import {LevelingDraftSheet} from './LevelingDraftSheet';

interface LevelingSheetProps {
  machine: Machine;
  onClose: () => void;
}

/** Sets the machine's levels to a count, with no fill and no sales. */
export function LevelingSheet({machine, onClose}: LevelingSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [initialDraft] = useState(() => dispatch(openVisitDraft({machine, kind: 'leveling'})));
  return <LevelingDraftSheet initialDraft={initialDraft} onClose={onClose} />;
}
