import type {ReactElement} from 'react';

import {HeaderProgress} from '../../../components/HeaderProgress';
import {useKitProgress} from '../../../features/kits/useKitProgress';
import type {Kit} from '../../../services/generatedApi';
import {formatCount} from '../../../utils/formatNumbers';

interface StartedRouteProgressProps {
  routeName: string;
  kit: Kit;
}

export function StartedRouteProgress({routeName, kit}: StartedRouteProgressProps): ReactElement {
  const {finishedStops, filledUnitCount} = useKitProgress(kit);
  return (
    <HeaderProgress
      label={`${finishedStops.length} of ${formatCount(kit.stops.length, 'stop')} done · ${routeName}`}
      detail={`${formatCount(filledUnitCount, 'unit')} filled`}
      value={finishedStops.length}
      total={kit.stops.length}
    />
  );
}
