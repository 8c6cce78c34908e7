import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useBottomInset} from '../hooks/useBottomInset';
import {radius, shadows, spacing} from '../theme/metrics';
import {IconButton} from './IconButton';

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({label, onPress}: FloatingAddButtonProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.container, {bottom: bottomInset + spacing.lg}]}>
      <IconButton icon="add" label={label} variant="primary" size={56} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: radius.button,
    boxShadow: shadows.floating,
  },
});
