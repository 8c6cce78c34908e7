import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function SalesScreen(): ReactElement {
  return <Screen title="Sales" />;
}
