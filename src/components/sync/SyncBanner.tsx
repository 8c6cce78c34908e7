import {useRoute} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {selectSessionPhase} from '../../features/session/sessionSelectors';
import {useAppSelector} from '../../hooks/useStore';
import {useAppNavigation} from '../../navigation/rootStack';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Stack';
import {Touchable} from '../Touchable';
import {selectBannerContent} from './bannerContent';

/** Says that the app is offline or that something is not saved, and leads to Uploads. */
export function SyncBanner(): ReactElement | null {
  const {colors} = useTheme();
  const navigation = useAppNavigation();
  const isLink = useRoute().name !== 'Uploads';
  const content = useAppSelector(state =>
    selectSessionPhase(state) === 'member' ? selectBannerContent(state) : null,
  );
  if (!content) {
    return null;
  }

  const {tone, icon, message} = content;
  const banner = (
    <Row aria-live="polite" style={[styles.banner, {backgroundColor: colors[`${tone}Tint`]}]}>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="secondaryStrong" color={tone} style={styles.message}>
        {message}
      </AppText>
      {isLink && <Icon name="chevron-forward" size={16} color={tone} />}
    </Row>
  );
  return isLink ? (
    <Touchable onPress={() => navigation.navigate('Uploads')}>{banner}</Touchable>
  ) : (
    banner
  );
}

const styles = StyleSheet.create({
  banner: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  message: {flex: 1},
});
