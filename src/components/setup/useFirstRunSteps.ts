import {selectProducts, selectWarehouses} from '../../features/snapshot/snapshotSelectors';
import {useAppSelector} from '../../hooks/useStore';
import {type SetupTab, useAppNavigation} from '../../navigation/rootStack';
import {useGetMachineCountsQuery, useListRoutesQuery} from '../../services/generatedApi';

export interface FirstRunStep {
  title: string;
  hint: string;
  isDone: boolean;
  /** The Setup tab on which the step is done, if any. */
  tab?: SetupTab;
  open: () => void;
}

function hasActiveRecord(records: readonly {archived: boolean}[]): boolean {
  return records.some(record => !record.archived);
}

/** The steps from an empty organization to its first route. Null once it has one, or if unknown. */
export function useFirstRunSteps(): FirstRunStep[] | null {
  const navigation = useAppNavigation();
  const hasProduct = useAppSelector(state => hasActiveRecord(selectProducts(state)));
  const hasWarehouse = useAppSelector(state => hasActiveRecord(selectWarehouses(state)));
  const hasNoRoute = useListRoutesQuery({page: 1}).data?.results.length === 0;
  const counts = useGetMachineCountsQuery(undefined, {skip: !hasNoRoute}).data;
  if (!hasNoRoute || !counts) {
    return null;
  }

  const steps: Omit<FirstRunStep, 'open'>[] = [
    {
      title: 'Add your products',
      hint: 'Type, scan or import them.',
      isDone: hasProduct,
      tab: 'products',
    },
    {
      title: 'Add a warehouse',
      hint: 'Where you keep your stock.',
      isDone: hasWarehouse,
      tab: 'warehouses',
    },
    {
      title: 'Add your machines',
      hint: 'With what each slot holds.',
      isDone: counts.machineCount > 0,
      tab: 'machines',
    },
    {title: 'Plan a route', hint: 'Drive it yourself, or invite a driver in Setup.', isDone: false},
  ];
  return steps.map(({tab, ...step}) => ({
    ...step,
    tab,
    open: () =>
      tab
        ? navigation.navigate('Tabs', {screen: 'Setup', params: {tab}})
        : navigation.navigate('RouteEditor', {}),
  }));
}
