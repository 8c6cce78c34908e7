import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {getMachinePin, PinView} from '../../../components/machines/PinView';
import {Column, Row} from '../../../components/Stack';
import type {Machine} from '../../../services/generatedApi';

/** The access notes, the whole location text and the pin, as far as the machine has them. */
export function SiteCard({machine}: {machine: Machine}): ReactElement | null {
  const pin = getMachinePin(machine);
  const rows = [
    {title: 'Access', icon: 'key-outline', text: machine.accessNotes} as const,
    {title: 'Location', icon: 'map-outline', text: machine.locationText} as const,
  ].filter(({text}) => text !== '');
  if (rows.length === 0 && !pin) {
    return null;
  }
  return (
    <Card>
      {rows.map(({title, icon, text}) => (
        <Row key={title} gap="md">
          <IconTile icon={icon} />
          <Column isFlexible>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText selectable variant="secondary" color="textMuted">
              {text}
            </AppText>
          </Column>
        </Row>
      ))}
      {pin && <PinView pin={pin} />}
    </Card>
  );
}
