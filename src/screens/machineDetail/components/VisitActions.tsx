import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {Footer} from '../../../components/Footer';
import {selectMachineDraft} from '../../../features/visits/visitSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useAppNavigation} from '../../../navigation/rootStack';
import type {Machine} from '../../../services/generatedApi';
import {LevelingSheet} from '../../leveling/LevelingSheet';

export function VisitActions({machine}: {machine: Machine}): ReactElement {
  const navigation = useAppNavigation();
  const [isLeveling, setIsLeveling] = useState(false);
  const hasDraft = useAppSelector(
    state => selectMachineDraft(state, machine.id, 'service') !== undefined,
  );
  return (
    <Footer>
      {machine.slots.some(slot => slot.productId !== null) && (
        <Button
          label="Level stock"
          icon="options-outline"
          variant="secondary"
          isFlexible
          onPress={() => setIsLeveling(true)}
        />
      )}
      <Button
        label={hasDraft ? 'Resume visit' : 'Visit now'}
        isFlexible
        onPress={() => navigation.navigate('Stop', {machineId: machine.id})}
      />
      {isLeveling && <LevelingSheet machine={machine} onClose={() => setIsLeveling(false)} />}
    </Footer>
  );
}
