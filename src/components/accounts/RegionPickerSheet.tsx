import {type ReactElement, useMemo, useState} from 'react';

import {listCurrencyOptions, listTimeZoneOptions} from '../../domain/regions';
import {matchesSearch} from '../../utils/search';
import {EmptyState} from '../EmptyState';
import {List} from '../List';
import {OptionRow} from '../OptionRow';
import {SearchField} from '../SearchField';
import {Sheet} from '../Sheet';

const PICKERS = {
  currency: {
    title: 'Currency',
    hint: 'Search by name or country',
    listOptions: listCurrencyOptions,
  },
  timeZone: {
    title: 'Time zone',
    hint: 'Search by city or country',
    listOptions: listTimeZoneOptions,
  },
};

export type RegionSetting = keyof typeof PICKERS;

interface RegionPickerSheetProps {
  setting: RegionSetting;
  value: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}

export function RegionPickerSheet({
  setting,
  value,
  onSelect,
  onClose,
}: RegionPickerSheetProps): ReactElement {
  const {title, hint, listOptions} = PICKERS[setting];
  const [searchText, setSearchText] = useState('');
  const options = useMemo(() => listOptions(value), [listOptions, value]);
  const matches = options.filter(option =>
    matchesSearch(`${option.title} ${option.subtitle} ${option.keywords}`, searchText),
  );

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <SearchField label={hint} value={searchText} onChangeText={setSearchText} />
      <List
        isFlush
        items={matches}
        getKey={option => option.value}
        renderItem={option => (
          <OptionRow
            title={option.title}
            subtitle={option.subtitle}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        )}
        emptyState={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title="No matches"
            message="Try the name of your country."
          />
        }
      />
    </Sheet>
  );
}
