import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {DiscardSheet} from './DiscardSheet';

/** While `isDirty`, asks before the back button or the back gesture leaves the screen. */
export function DiscardGuard({isDirty}: {isDirty: boolean}): ReactElement | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({data}) => setPendingAction(data.action));

  if (!pendingAction) {
    return null;
  }
  return (
    <DiscardSheet
      onDiscard={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onCancel={() => setPendingAction(null)}
    />
  );
}
