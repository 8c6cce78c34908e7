import type {ReactElement} from 'react';

import {MissingKit} from '../../components/kits/MissingKit';
import {Screen} from '../../components/Screen';
import {selectRoute} from '../../features/kits/kitSelectors';
import {selectKit} from '../../features/snapshot/snapshotSelectors';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/rootStack';
import {DraftKit} from './components/DraftKit';
import {LockedKit} from './components/LockedKit';

export function KitScreen({route}: ScreenProps<'Kit'>): ReactElement {
  const kit = useAppSelector(state => selectKit(state, route.params.kitId));
  const routeName = useAppSelector(state => kit && selectRoute(state, kit.routeId)?.name);

  if (!kit || routeName === undefined) {
    return (
      <Screen title="Kit">
        <MissingKit />
      </Screen>
    );
  }
  return kit.status === 'draft' ? (
    <DraftKit kit={kit} routeName={routeName} />
  ) : (
    <LockedKit kit={kit} routeName={routeName} />
  );
}
