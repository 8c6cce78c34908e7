import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {PagedQuery} from '../hooks/usePagedQuery';
import {getErrorMessage} from '../services/errorMessages';
import {spacing} from '../theme/metrics';
import {ErrorState} from './ErrorState';
import {List, type ListProps} from './List';
import {Notice} from './Notice';
import {ListSkeleton} from './Skeleton';

interface PagedListProps<Item> extends Omit<
  ListProps<Item>,
  'items' | 'onRefresh' | 'onEndReached'
> {
  query: PagedQuery<Item>;
}

/** A server list with its loading, empty and error states, which loads pages as it scrolls. */
export function PagedList<Item>({
  query,
  emptyState,
  footer,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  function renderPlaceholder(): ReactElement {
    if (query.isLoading) {
      return <ListSkeleton />;
    }
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : emptyState;
  }

  return (
    <List
      items={query.items}
      emptyState={renderPlaceholder()}
      onRefresh={query.refetch}
      onEndReached={query.loadNextPage}
      footer={
        <View style={styles.footer}>
          {query.isLoading && <ListSkeleton rowCount={1} />}
          {query.error ? (
            <Notice
              tone="warning"
              message={getErrorMessage(query.error)}
              action={{label: 'Retry', onPress: query.refetch}}
            />
          ) : null}
          {footer}
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: spacing.sm},
});
