import {type ReactElement, useState} from 'react';
import {type Control, useController} from 'react-hook-form';

import {EmptyState} from '../../../components/EmptyState';
import {OptionRow} from '../../../components/OptionRow';
import {PagedList} from '../../../components/PagedList';
import {SearchField} from '../../../components/SearchField';
import {SelectField} from '../../../components/SelectField';
import {Sheet} from '../../../components/Sheet';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {useMembership} from '../../../hooks/useMembership';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {api} from '../../../services/generatedApi';
import {formatCount} from '../../../utils/formatNumbers';
import type {RouteDriver, RouteFormValues} from '../routeForm';

interface DriverPickerSheetProps {
  driver: RouteDriver;
  onSelect: (driver: RouteDriver) => void;
  onClose: () => void;
}

function DriverPickerSheet({driver, onSelect, onClose}: DriverPickerSheetProps): ReactElement {
  const ownUid = useMembership().member.uid;
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const members = usePagedQuery(api.endpoints.listMembers, {search, active: true});
  return (
    <Sheet isFullHeight title="Who drives this route?" onClose={onClose}>
      <SearchField label="Search your team" value={searchText} onChangeText={setSearchText} />
      <PagedList
        isFlush
        query={members}
        getKey={member => member.uid}
        renderItem={({uid, displayName, routeCount}) => (
          <OptionRow
            title={uid === ownUid ? `${displayName} (you)` : displayName}
            subtitle={
              routeCount > 0 ? `Drives ${formatCount(routeCount, 'route')}` : 'No route yet'
            }
            isSelected={uid === driver?.uid}
            onPress={() => onSelect({uid, displayName})}
          />
        )}
        footer={
          <OptionRow
            title="No driver"
            subtitle="Assign it later"
            isSelected={driver === null}
            onPress={() => onSelect(null)}
          />
        }
        emptyState={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title="Nobody found"
            message="Check the spelling, or invite them in Setup."
          />
        }
      />
    </Sheet>
  );
}

export function DriverField({control}: {control: Control<RouteFormValues>}): ReactElement {
  const {field} = useController({control, name: 'driver'});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Driver"
        value={field.value?.displayName}
        placeholder="No driver"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DriverPickerSheet
          driver={field.value}
          onSelect={driver => {
            field.onChange(driver);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
