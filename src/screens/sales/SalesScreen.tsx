import type {ReactElement} from 'react';

import {ManagerHeaderActions} from '../../components/ManagerHeaderActions';
import {SalesDashboard} from './components/SalesDashboard';

export function SalesScreen(): ReactElement {
  return (
    <SalesDashboard
      title="Sales"
      initialSelection={{period: 'last7Days'}}
      actions={<ManagerHeaderActions />}
    />
  );
}
