import type {ReactElement} from 'react';

import type {ScreenProps} from '../../navigation/rootStack';
import {SalesDashboard} from './components/SalesDashboard';

export function ProductSalesScreen({route}: ScreenProps<'ProductSales'>): ReactElement {
  const {product, selection} = route.params;
  return <SalesDashboard title={product.name} initialSelection={{...selection, product}} />;
}
