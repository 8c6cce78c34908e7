import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {MachinePricesSheet} from '../../../components/catalog/MachinePricesSheet';
import {Row} from '../../../components/Stack';
import {useAppNavigation} from '../../../navigation/rootStack';
import type {Machine} from '../../../services/generatedApi';

export function ManagerActions({machine}: {machine: Machine}): ReactElement {
  const navigation = useAppNavigation();
  const [isEditingPrices, setIsEditingPrices] = useState(false);
  return (
    <Row>
      <Button
        label="Prices"
        icon="pricetag-outline"
        variant="secondary"
        isCompact
        isFlexible
        onPress={() => setIsEditingPrices(true)}
      />
      <Button
        label="Duplicate"
        icon="copy-outline"
        variant="secondary"
        isCompact
        isFlexible
        onPress={() => navigation.navigate('MachineEditor', {copyFromMachineId: machine.id})}
      />
      {isEditingPrices && (
        <MachinePricesSheet machine={machine} onClose={() => setIsEditingPrices(false)} />
      )}
    </Row>
  );
}
