import {type ReactElement, useState} from 'react';

import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {api, type RouteSummary} from '../../services/generatedApi';
import {formatCount} from '../../utils/formatNumbers';
import {EmptyState} from '../EmptyState';
import {ErrorNotice} from '../ErrorNotice';
import {OptionRow} from '../OptionRow';
import {PagedList} from '../PagedList';
import {SearchField} from '../SearchField';
import {Sheet} from '../Sheet';

interface RoutePickerSheetProps {
  title: string;
  subtitle?: string;
  selectedId?: string;
  error?: string;
  onSelect: (route: RouteSummary) => void;
  /** Adds an "All routes" option, for a filter. */
  onClear?: () => void;
  onClose: () => void;
}

/** Picks one route from the server's list. The caller closes the sheet after a choice. */
export function RoutePickerSheet({
  selectedId,
  error,
  onSelect,
  onClear,
  ...sheetProps
}: RoutePickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = usePagedQuery(api.endpoints.listRoutes, {search, archived: false});
  return (
    <Sheet isFullHeight {...sheetProps}>
      <SearchField label="Search routes" value={searchText} onChangeText={setSearchText} />
      <ErrorNotice message={error} />
      {onClear && <OptionRow title="All routes" isSelected={!selectedId} onPress={onClear} />}
      <PagedList
        isFlush
        query={query}
        getKey={route => route.id}
        renderItem={route => (
          <OptionRow
            title={route.name}
            subtitle={`${route.driverName ?? 'Unassigned'} · ${formatCount(route.machineCount, 'machine')}`}
            isSelected={route.id === selectedId}
            onPress={() => onSelect(route)}
          />
        )}
        emptyState={
          <EmptyState
            icon="map-outline"
            title={search ? 'No matching routes' : 'No routes yet'}
            message={search ? 'Try another name.' : 'Add one on the Routes tab first.'}
          />
        }
      />
    </Sheet>
  );
}
