import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';

import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {type PagedEndpoint, usePagedQuery} from '../../hooks/usePagedQuery';
import {spacing} from '../../theme/metrics';
import {Button} from '../Button';
import {Chip} from '../Chip';
import {EmptyState} from '../EmptyState';
import {FloatingAddButton} from '../FloatingAddButton';
import {FloatingSpacer} from '../FloatingSpacer';
import type {IconName} from '../Icon';
import type {ListProps} from '../List';
import {PagedList} from '../PagedList';
import {SearchField} from '../SearchField';
import {Column, Row} from '../Stack';
import {TextButton} from '../TextButton';

interface ListFilter {
  search: string;
  archived: boolean;
}

interface ListSource<Args, Item> {
  endpoint: PagedEndpoint<Args, Item>;
  getArgs: (filter: ListFilter) => NoInfer<Args>;
}

interface SetupListProps<Args, Item>
  extends ListSource<Args, Item>, Pick<ListProps<Item>, 'getKey' | 'renderItem' | 'header'> {
  /** In the singular and in lower case, such as "product". */
  noun: string;
  icon: IconName;
  /** Explains what to add, above "Add first …". */
  emptyMessage: string;
  archivedLabel?: string;
  searchAccessory?: ReactNode;
  onAdd: () => void;
  onImport?: () => void;
}

/** Keeps archived records within reach while there is no active one. */
function ArchivedLink<Args extends {page?: number}, Item>({
  endpoint,
  getArgs,
  ...buttonProps
}: ListSource<Args, Item> & {label: string; onPress: () => void}): ReactElement | null {
  const {items} = usePagedQuery(endpoint, getArgs({search: '', archived: true}));
  return items.length > 0 ? <TextButton {...buttonProps} /> : null;
}

/** The frame of a Setup tab: search, the archive filter, a paged list and the add button. */
export function SetupList<Args extends {page?: number}, Item>({
  endpoint,
  getArgs,
  noun,
  icon,
  emptyMessage,
  archivedLabel = 'Archived',
  searchAccessory,
  onAdd,
  onImport,
  ...listProps
}: SetupListProps<Args, Item>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [archived, setArchived] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const query = usePagedQuery(endpoint, getArgs({search, archived}));
  const isFiltered = search !== '' || archived;
  const hasNoRecords = !isFiltered && !query.isLoading && !query.error && query.items.length === 0;
  const archivedNoun = `${archivedLabel.toLowerCase()} ${noun}s`;

  const noRecordsState = (
    <EmptyState icon={icon} title={`No ${noun}s yet`} message={emptyMessage}>
      <Button label={`Add first ${noun}`} icon="add" onPress={onAdd} />
      {onImport && (
        <Button
          label="Import a spreadsheet"
          icon="document-text-outline"
          variant="secondary"
          onPress={onImport}
        />
      )}
      <ArchivedLink
        endpoint={endpoint}
        getArgs={getArgs}
        label={`Show ${archivedNoun}`}
        onPress={() => setArchived(true)}
      />
    </EmptyState>
  );
  const noMatchesState = search ? (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title="No matches"
      message={`Nothing here matches “${search}”. Try fewer words.`}>
      {!archived && <Button label={`Add ${noun}`} icon="add" variant="secondary" onPress={onAdd} />}
    </EmptyState>
  ) : (
    <EmptyState
      icon="archive-outline"
      tone="neutral"
      title={`No ${archivedNoun}`}
      message={`A ${noun} that you no longer need moves here, with its history kept.`}
    />
  );

  return (
    <Column isFlexible>
      {!hasNoRecords && (
        <Column gap="md" style={styles.toolbar}>
          <SearchField
            label={`Search ${noun}s`}
            value={searchText}
            onChangeText={setSearchText}
            accessory={searchAccessory}
          />
          <Row>
            <Row isFlexible role="radiogroup" aria-label="Status">
              <Chip
                role="radio"
                label="Active"
                isSelected={!archived}
                onPress={() => setArchived(false)}
              />
              <Chip
                role="radio"
                label={archivedLabel}
                isSelected={archived}
                onPress={() => setArchived(true)}
              />
            </Row>
            {onImport && <Chip label="Import" icon="document-text-outline" onPress={onImport} />}
          </Row>
        </Column>
      )}
      <PagedList
        query={query}
        emptyState={isFiltered ? noMatchesState : noRecordsState}
        footer={<FloatingSpacer />}
        {...listProps}
      />
      {query.items.length > 0 && !archived && (
        <FloatingAddButton label={`Add ${noun}`} onPress={onAdd} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: {padding: spacing.lg, paddingBottom: spacing.xs},
});
