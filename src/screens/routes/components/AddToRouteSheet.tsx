import type {ReactElement} from 'react';

import {RoutePickerSheet} from '../../../components/routes/RoutePickerSheet';
import {getErrorMessage} from '../../../services/errorMessages';
import {
  type MachineSummary,
  type RouteSummary,
  useUpdateRouteMutation,
} from '../../../services/generatedApi';

const ERROR_MESSAGES = {max_length: 'That route is full. Choose another one.'};

interface AddToRouteSheetProps {
  machine: MachineSummary;
  onClose: () => void;
}

export function AddToRouteSheet({machine, onClose}: AddToRouteSheetProps): ReactElement {
  const [updateRoute, {error, isLoading, originalArgs}] = useUpdateRouteMutation();

  async function addToRoute(route: RouteSummary): Promise<void> {
    if (isLoading) {
      return;
    }
    const machineIds = [...new Set([...route.machineIds, machine.id])];
    const {data} = await updateRoute({id: route.id, patchedRouteUpdateRequest: {machineIds}});
    if (data) {
      onClose();
    }
  }

  return (
    <RoutePickerSheet
      title="Choose a route"
      subtitle={`${machine.name} becomes its last stop.`}
      selectedId={isLoading ? originalArgs?.id : undefined}
      error={error && getErrorMessage(error, ERROR_MESSAGES)}
      onSelect={addToRoute}
      onClose={onClose}
    />
  );
}
