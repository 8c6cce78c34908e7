import type {ReactElement} from 'react';

import {useAppNavigation} from '../../navigation/rootStack';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {ScrollBody} from '../ScrollBody';

export function MissingKit(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScrollBody>
      <EmptyState
        icon="cube-outline"
        tone="neutral"
        title="This kit is no longer yours"
        message="Its route was reassigned or archived. Your finished visits are kept.">
        <Button label="Go back" onPress={() => navigation.popToTop()} />
      </EmptyState>
    </ScrollBody>
  );
}
