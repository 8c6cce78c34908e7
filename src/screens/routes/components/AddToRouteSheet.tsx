import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Notice} from '../../../components/Notice';
import {OptionRow} from '../../../components/OptionRow';
import {PagedList} from '../../../components/PagedList';
import {Sheet} from '../../../components/Sheet';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {getErrorMessage} from '../../../services/errorMessages';
import {
  api,
  type MachineSummary,
  type RouteSummary,
  useUpdateRouteMutation,
} from '../../../services/generatedApi';
import {formatWeekdays} from '../../../utils/formatWeekdays';

const ERROR_MESSAGES = {max_length: 'That route is full. Choose another one.'};

interface AddToRouteSheetProps {
  machine: MachineSummary;
  onAddRoute: () => void;
  onClose: () => void;
}

export function AddToRouteSheet({
  machine,
  onAddRoute,
  onClose,
}: AddToRouteSheetProps): ReactElement {
  const routes = usePagedQuery(api.endpoints.listRoutes, {});
  const [updateRoute, {error, isLoading, originalArgs}] = useUpdateRouteMutation();

  async function addToRoute(route: RouteSummary): Promise<void> {
    if (isLoading) {
      return;
    }
    const machineIds = [...new Set([...route.machineIds, machine.id])];
    const {data} = await updateRoute({id: route.id, patchedRouteInputRequest: {machineIds}});
    if (data) {
      onClose();
    }
  }

  return (
    <Sheet
      isFullHeight
      title="Choose a route"
      subtitle={`${machine.name} becomes its last stop.`}
      onClose={onClose}>
      {error && <Notice tone="danger" message={getErrorMessage(error, ERROR_MESSAGES)} />}
      <PagedList
        isFlush
        query={routes}
        getKey={route => route.id}
        renderItem={route => (
          <OptionRow
            title={route.name}
            subtitle={`${route.driverName ?? 'No driver'} · ${formatWeekdays(route.weekdays)}`}
            isSelected={isLoading && originalArgs?.id === route.id}
            onPress={() => addToRoute(route)}
          />
        )}
        emptyState={
          <EmptyState
            icon="map-outline"
            title="No routes yet"
            message="Add a route, then choose its machines.">
            <Button label="Add first route" icon="add" onPress={onAddRoute} />
          </EmptyState>
        }
      />
    </Sheet>
  );
}
