import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function RoutesScreen(): ReactElement {
  return <Screen title="Routes" />;
}
