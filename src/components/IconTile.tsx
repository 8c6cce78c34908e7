import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Tone} from '../theme/colors';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type IconTileProps = {tone?: Tone; size?: number} & ({icon: IconName} | {text: string});

/** An icon, a number or initials on a tinted square. */
export function IconTile({tone = 'accent', size = 40, ...content}: IconTileProps): ReactElement {
  const {colors} = useTheme();
  const shape = {width: size, height: size, borderRadius: size * 0.3};
  return (
    <View style={[styles.tile, shape, {backgroundColor: colors[`${tone}Tint`]}]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} color={tone} />
      ) : (
        <AppText variant="bodyStrong" color={tone} allowFontScaling={false}>
          {content.text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
