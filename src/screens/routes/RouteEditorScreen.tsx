import type {ReactElement} from 'react';

import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/rootStack';
import {useGetRouteQuery, useListMembersQuery} from '../../services/generatedApi';
import {RouteForm} from './components/RouteForm';
import {getNewRouteValues, getRouteValues} from './routeForm';

function NewRouteEditor(): ReactElement {
  const query = useListMembersQuery({active: true});
  if (!query.data) {
    return (
      <Screen title="New route">
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  const [firstMember = null, ...otherMembers] = query.data.results;
  const driver = otherMembers.length === 0 ? firstMember : null;
  return <RouteForm defaultValues={getNewRouteValues(driver)} />;
}

function SavedRouteEditor({routeId}: {routeId: string}): ReactElement {
  const query = useGetRouteQuery({id: routeId});
  if (!query.data) {
    return (
      <Screen title="Edit route">
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return <RouteForm route={query.data} defaultValues={getRouteValues(query.data)} />;
}

export function RouteEditorScreen({route}: ScreenProps<'RouteEditor'>): ReactElement {
  const {routeId} = route.params;
  return routeId ? <SavedRouteEditor routeId={routeId} /> : <NewRouteEditor />;
}
