import type {ReactElement, ReactNode} from 'react';

import {AppText} from './AppText';
import {Column, Row} from './Stack';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({title, action, children}: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row>
        <Column isFlexible>
          <AppText role="heading" variant="label" color="textMuted">
            {title}
          </AppText>
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}
