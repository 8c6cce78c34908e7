import {type ReactElement, useState} from 'react';

import {EmptyState} from '../../../components/EmptyState';
import {OptionRow} from '../../../components/OptionRow';
import {PagedList} from '../../../components/PagedList';
import {SearchField} from '../../../components/SearchField';
import {Sheet} from '../../../components/Sheet';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {api} from '../../../services/generatedApi';
import {formatCount} from '../../../utils/formatNumbers';
import type {NamedRecord} from '../salesSelection';

interface RoutePickerSheetProps {
  selectedId: string | undefined;
  /** Called without a route for "All routes". */
  onSelect: (route?: NamedRecord) => void;
  onClose: () => void;
}

export function RoutePickerSheet({
  selectedId,
  onSelect,
  onClose,
}: RoutePickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = usePagedQuery(api.endpoints.listRoutes, {search, archived: false});
  return (
    <Sheet title="Filter by route" isFullHeight onClose={onClose}>
      <SearchField label="Search routes" value={searchText} onChangeText={setSearchText} />
      <PagedList
        isFlush
        query={query}
        getKey={route => route.id}
        header={<OptionRow title="All routes" isSelected={!selectedId} onPress={onSelect} />}
        renderItem={({id, name, driverName, machineCount}) => (
          <OptionRow
            title={name}
            subtitle={`${driverName ?? 'Unassigned'} · ${formatCount(machineCount, 'machine')}`}
            isSelected={id === selectedId}
            onPress={() => onSelect({id, name})}
          />
        )}
        emptyState={
          <EmptyState
            icon="map-outline"
            title={search ? 'No matching routes' : 'No routes yet'}
            message={search ? 'Try another name.' : 'Add one on the Routes tab to filter by it.'}
          />
        }
      />
    </Sheet>
  );
}
