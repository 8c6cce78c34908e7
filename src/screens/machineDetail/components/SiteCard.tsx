import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {getMachinePin, PinView} from '../../../components/machines/PinView';
import {Column, Row} from '../../../components/Stack';
import type {Machine} from '../../../services/generatedApi';

/** The access notes and the pin. Renders nothing for a machine that has neither. */
export function SiteCard({machine}: {machine: Machine}): ReactElement | null {
  const pin = getMachinePin(machine);
  if (!machine.accessNotes && !pin) {
    return null;
  }
  return (
    <Card>
      {machine.accessNotes ? (
        <Row gap="md">
          <IconTile icon="key-outline" />
          <Column isFlexible>
            <AppText variant="bodyStrong">Access</AppText>
            <AppText selectable variant="secondary" color="textMuted">
              {machine.accessNotes}
            </AppText>
          </Column>
        </Row>
      ) : null}
      {pin && <PinView pin={pin} />}
    </Card>
  );
}
