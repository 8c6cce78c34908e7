import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {type LatLng, Marker} from 'react-native-maps';

import type {PinMapProps} from '../DeviceServices';

const SPAN_DEGREES = 0.003;

export function PinMap({pin, onPinChange}: PinMapProps): ReactElement {
  const coordinate = {latitude: pin.lat, longitude: pin.lng};
  const isEditable = onPinChange !== undefined;

  function movePin({latitude, longitude}: LatLng): void {
    onPinChange?.({lat: latitude, lng: longitude});
  }

  return (
    <MapView
      region={{...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES}}
      scrollEnabled={isEditable}
      toolbarEnabled={false}
      onPress={event => movePin(event.nativeEvent.coordinate)}
      style={StyleSheet.absoluteFill}>
      <Marker
        coordinate={coordinate}
        draggable={isEditable}
        onDragEnd={event => movePin(event.nativeEvent.coordinate)}
      />
    </MapView>
  );
}
