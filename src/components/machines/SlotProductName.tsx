import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {fonts} from '../../theme/typography';
import {AppText} from '../AppText';

/** Set tightly, so that a word such as "Chocolate" fits a tile of a six-column SlotGrid. */
export function SlotProductName({name, color}: {name: string; color: ColorName}): ReactElement {
  return (
    <AppText variant="caption" color={color} align="center" numberOfLines={2} style={styles.name}>
      {name}
    </AppText>
  );
}

const styles = StyleSheet.create({
  name: {fontFamily: fonts.medium, letterSpacing: -0.4},
});
