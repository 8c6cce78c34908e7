import type {ReactElement, ReactNode} from 'react';

import type {MachineSummary} from '../../services/generatedApi';
import {formatInteger} from '../../utils/formatNumbers';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {Card} from '../Card';
import {IconTile} from '../IconTile';
import {Column, Row} from '../Stack';
import {Touchable} from '../Touchable';
import {FillLevel} from './FillLevel';
import {ServiceReasonBadges} from './ServiceReasonBadges';

interface MachineCardProps {
  machine: Pick<MachineSummary, 'name' | 'locationText'>;
  status: Pick<MachineSummary, 'reasons' | 'fillPct' | 'unitsToFill'>;
  /** Replaces the machine icon, for example with the stop's number. */
  leading?: ReactNode;
  onPress?: () => void;
  /** Makes the card a checkbox instead of a button. `leading` must show the state. */
  isChecked?: boolean;
}

export function MachineCard({
  machine,
  status,
  leading = <IconTile icon="grid-outline" />,
  onPress,
  isChecked,
}: MachineCardProps): ReactElement {
  const card = (
    <Card>
      <Row gap="md">
        {leading}
        <Column isFlexible>
          <AppText variant="button" numberOfLines={2}>
            {machine.name}
          </AppText>
          {machine.locationText ? (
            <AppText variant="secondary" color="textMuted" numberOfLines={1}>
              {machine.locationText}
            </AppText>
          ) : null}
        </Column>
        <Column>
          <AppText variant="figure" align="right">
            {formatInteger(status.unitsToFill)}
          </AppText>
          <AppText variant="secondary" color="textMuted" align="right">
            to fill
          </AppText>
        </Column>
      </Row>
      <Row isWrapping>
        {status.reasons.length > 0 ? (
          <ServiceReasonBadges reasons={status.reasons} />
        ) : (
          <Badge label="No service due" tone="success" icon="checkmark-circle" />
        )}
        <FillLevel fillPct={status.fillPct} />
      </Row>
    </Card>
  );
  if (!onPress) {
    return card;
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress()}>
      {card}
    </Touchable>
  );
}
