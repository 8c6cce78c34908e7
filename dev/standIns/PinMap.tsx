import {type ReactElement, useState} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import {Icon} from '../../src/components/Icon';
import type {PinMapProps} from '../../src/device/DeviceServices';

const DEGREES_PER_POINT = 0.00001;

/** A drawn street map whose pin can be dragged. It centres on the pin after each drag. */
export function PinMap({pin, onPinChange}: PinMapProps): ReactElement {
  const [start, setStart] = useState({x: 0, y: 0});
  const [offset, setOffset] = useState({x: 0, y: 0});

  function moveDrag({nativeEvent}: GestureResponderEvent): void {
    setOffset({x: nativeEvent.pageX - start.x, y: nativeEvent.pageY - start.y});
  }

  function endDrag(): void {
    onPinChange?.({
      lat: pin.lat - offset.y * DEGREES_PER_POINT,
      lng: pin.lng + offset.x * DEGREES_PER_POINT,
    });
    setOffset({x: 0, y: 0});
  }

  return (
    <View style={styles.map}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 200"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}>
        <Rect width={360} height={200} fill="#E8EDF2" />
        <Rect x={226} y={10} width={76} height={54} rx={8} fill="#C9EBD3" />
        <Path d="M0 150 Q60 150 84 200 H0Z" fill="#BFDDF7" />
        <Path d="M0 72H360M0 128H360M104 0V200M216 0V200M312 0V200" stroke="#FFF" strokeWidth={9} />
      </Svg>
      <View
        testID="map-pin"
        onStartShouldSetResponder={() => onPinChange !== undefined}
        onResponderGrant={({nativeEvent}) => setStart({x: nativeEvent.pageX, y: nativeEvent.pageY})}
        onResponderMove={moveDrag}
        onResponderRelease={endDrag}
        style={{transform: [{translateX: offset.x}, {translateY: offset.y}]}}>
        <Icon name="location" size={44} color="countBadge" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
