import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {ManagerHeaderActions} from '../../components/ManagerHeaderActions';
import {Screen} from '../../components/Screen';
import {type Segment, SegmentedControl} from '../../components/SegmentedControl';
import {useMembership} from '../../hooks/useMembership';
import type {SetupTab, TabParamList} from '../../navigation/rootStack';
import {MachinesTab} from '../machines/MachinesTab';
import {DriversTab} from '../team/DriversTab';
import {NextStepBanner} from './components/NextStepBanner';
import {ProductsTab} from './components/ProductsTab';
import {WarehousesTab} from './components/WarehousesTab';

const SEGMENTS: Segment<SetupTab>[] = [
  {value: 'products', label: 'Products'},
  {value: 'warehouses', label: 'Warehouses'},
  {value: 'machines', label: 'Machines'},
  {value: 'drivers', label: 'Drivers'},
];

export function SetupScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Setup'>): ReactElement {
  const {organization} = useMembership();
  const activeTab = route.params?.tab ?? 'products';
  return (
    <Screen
      title="Setup"
      subtitle={organization.name}
      actions={<ManagerHeaderActions />}
      headerContent={
        <SegmentedControl
          segments={SEGMENTS}
          value={activeTab}
          onChange={tab => navigation.setParams({tab})}
        />
      }>
      <NextStepBanner activeTab={activeTab} />
      {activeTab === 'products' && <ProductsTab />}
      {activeTab === 'warehouses' && <WarehousesTab />}
      {activeTab === 'machines' && <MachinesTab />}
      {activeTab === 'drivers' && <DriversTab />}
    </Screen>
  );
}
