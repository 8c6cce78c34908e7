import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../AppText';
import {Row} from '../Stack';
import {FillBar} from './FillBar';

/** A short bar with its percentage. `fillPct` is null for a machine without products. */
export function FillLevel({fillPct}: {fillPct: number | null}): ReactElement {
  return (
    <Row gap="xs" style={styles.container}>
      {fillPct !== null && (
        <View style={styles.bar}>
          <FillBar fillPct={fillPct} />
        </View>
      )}
      <AppText variant="secondary" color="textMuted">
        {fillPct === null ? 'No products yet' : `${fillPct}% full`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Stays at the right edge when it wraps onto a line of its own.
  container: {marginLeft: 'auto'},
  bar: {width: 56},
});
