import {type ReactElement, useMemo} from 'react';

import {Button} from '../../components/Button';
import {Footer} from '../../components/Footer';
import {MissingKit} from '../../components/kits/MissingKit';
import {RouteReport} from '../../components/kits/RouteReport';
import {Screen} from '../../components/Screen';
import {selectRoute} from '../../features/kits/kitSelectors';
import {selectKit} from '../../features/snapshot/snapshotSelectors';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/rootStack';

export function RouteSummaryScreen({navigation, route}: ScreenProps<'RouteSummary'>): ReactElement {
  const kit = useAppSelector(state => selectKit(state, route.params.kitId));
  const routeName = useAppSelector(state => kit && selectRoute(state, kit.routeId)?.name);
  const kits = useMemo(() => kit && [kit], [kit]);
  return (
    <Screen title="Route summary" subtitle={routeName}>
      {kits ? (
        <>
          <RouteReport kits={kits} />
          <Footer>
            <Button label="Done" isFlexible onPress={() => navigation.popToTop()} />
          </Footer>
        </>
      ) : (
        <MissingKit />
      )}
    </Screen>
  );
}
