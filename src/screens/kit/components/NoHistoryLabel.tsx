import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';

export function NoHistoryLabel(): ReactElement {
  return (
    <AppText variant="caption" color="warning">
      No sales history yet
    </AppText>
  );
}
