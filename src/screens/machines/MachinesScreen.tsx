import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function MachinesScreen(): ReactElement {
  return <Screen title="Machines" />;
}
