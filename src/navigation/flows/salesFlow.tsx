import {MachineRankingScreen} from '../../screens/sales/MachineRankingScreen';
import {ProductRankingScreen} from '../../screens/sales/ProductRankingScreen';
import {ProductSalesScreen} from '../../screens/sales/ProductSalesScreen';
import type {NamedRecord, SalesSelection} from '../../screens/sales/salesSelection';
import {VisitDetailScreen} from '../../screens/visitDetail/VisitDetailScreen';
import {RootStack} from '../rootStack';

export type SalesParamList = {
  ProductSales: {product: NamedRecord; selection: SalesSelection};
  ProductRanking: {selection: SalesSelection};
  MachineRanking: {selection: SalesSelection};
  VisitDetail: {visitId: string};
};

export const salesScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ProductSales" component={ProductSalesScreen} />
    <RootStack.Screen name="ProductRanking" component={ProductRankingScreen} />
    <RootStack.Screen name="MachineRanking" component={MachineRankingScreen} />
    <RootStack.Screen
      name="VisitDetail"
      component={VisitDetailScreen}
      getId={({params}) => params.visitId}
    />
  </RootStack.Group>
);
