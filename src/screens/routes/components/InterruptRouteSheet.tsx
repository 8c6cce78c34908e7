import type {ReactElement} from 'react';

import {ConfirmSheet} from '../../../components/ConfirmSheet';
import type {RouteDetail} from '../../../services/generatedApi';

/** A change that takes a route away from its driver. */
export interface Interruption {
  label: string;
  applyChange: () => void;
}

interface InterruptRouteSheetProps {
  route: RouteDetail;
  interruption: Interruption;
  onClose: () => void;
}

export function InterruptRouteSheet({
  route,
  interruption,
  onClose,
}: InterruptRouteSheetProps): ReactElement {
  function handleConfirm(): void {
    onClose();
    interruption.applyChange();
  }

  return (
    <ConfirmSheet
      title="This route is on the road"
      message={`${route.driverName} has started it, and will no longer see its remaining stops. Visits that are already done are kept.`}
      confirm={{label: interruption.label, variant: 'danger', onPress: handleConfirm}}
      onCancel={onClose}
    />
  );
}
