import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Coordinates, PinMapProps} from '../../device/DeviceServices';
import {useDevice} from '../../hooks/useDevice';
import type {Machine} from '../../services/generatedApi';
import {radius} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Column, Row} from '../Stack';

// About one metre.
const COORDINATE_DECIMALS = 5;

export function getMachinePin({lat, lng}: Machine): Coordinates | null {
  return lat === null || lng === null ? null : {lat, lng};
}

/** A pin's coordinates, below a map where the phone has one. */
export function PinView({action, ...mapProps}: PinMapProps & {action?: ReactNode}): ReactElement {
  const {PinMap} = useDevice().location;
  const {lat, lng} = mapProps.pin;
  return (
    <Column gap="sm">
      {PinMap && (
        <View style={styles.map}>
          <PinMap {...mapProps} />
        </View>
      )}
      <Row gap="xs">
        <Icon name="location-outline" size={16} color="textMuted" />
        <Column isFlexible>
          <AppText selectable variant="secondary" color="textMuted">
            {`${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`}
          </AppText>
        </Column>
        {action}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  map: {height: 180, overflow: 'hidden', borderRadius: radius.field},
});
