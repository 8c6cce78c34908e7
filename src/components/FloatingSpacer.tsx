import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

/** Ends a list so that its last row scrolls clear of a TotalBar or FloatingAddButton. */
export function FloatingSpacer(): ReactElement {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  spacer: {height: 88},
});
