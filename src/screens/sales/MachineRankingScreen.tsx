import type {ReactElement} from 'react';

import {usePagedQuery} from '../../hooks/usePagedQuery';
import type {ScreenProps} from '../../navigation/rootStack';
import {api} from '../../services/generatedApi';
import {FullRanking} from './components/FullRanking';
import {useSalesArgs} from './salesSelection';

export function MachineRankingScreen({route}: ScreenProps<'MachineRanking'>): ReactElement {
  const {selection} = route.params;
  const query = usePagedQuery(api.endpoints.listMachineSales, useSalesArgs(selection));
  return <FullRanking title="Sales by machine" selection={selection} query={query} />;
}
