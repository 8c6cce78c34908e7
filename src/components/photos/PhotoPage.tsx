import type {ReactElement} from 'react';
import {ActivityIndicator, Image, ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {type PhotoSource, usePhotoUri} from './usePhotoUri';

const MAX_ZOOM_SCALE = 4;

/** One photo of the viewer. Only iOS's ScrollView zooms with a pinch. */
export function PhotoPage({photo}: {photo: PhotoSource}): ReactElement {
  const {colors} = useTheme();
  const {uri, hasFailed, retryDownload} = usePhotoUri(photo);
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.page}>
      {uri ? (
        <Image
          alt="Visit photo"
          source={{uri}}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {!uri && !hasFailed && <ActivityIndicator aria-label="Loading" color={colors.onHeader} />}
      {hasFailed && (
        <>
          <AppText color="onHeader" align="center">
            This photo didn’t load. Check your connection.
          </AppText>
          <Button label="Retry" icon="refresh" variant="header" onPress={retryDownload} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
});
