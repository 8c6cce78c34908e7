import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';

import {radius, spacing} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {type PhotoSource, usePhotoUri} from './usePhotoUri';

interface PhotoThumbnailProps {
  photo: PhotoSource;
  label: string;
  onPress: () => void;
}

export function PhotoThumbnail({photo, label, onPress}: PhotoThumbnailProps): ReactElement {
  const styles = useStyles();
  const {uri, hasFailed, retryDownload} = usePhotoUri(photo);

  if (hasFailed) {
    return (
      <Touchable
        aria-label={`${label} didn’t load. Retry`}
        onPress={retryDownload}
        style={styles.tile}>
        <Icon name="refresh" color="text" />
        <AppText variant="caption">Retry</AppText>
      </Touchable>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name="image-outline" size={24} color="textMuted" />
      {uri ? <Image source={{uri}} resizeMethod="resize" style={StyleSheet.absoluteFill} /> : null}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.progressTrack,
  },
}));
