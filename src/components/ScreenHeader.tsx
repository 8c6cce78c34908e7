import {useNavigation, useNavigationState} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../theme/metrics';
import {createStylesHook} from '../theme/useTheme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Column, Row} from './Stack';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons on the right, of the variant 'header' or 'headerPrimary'. */
  actions?: ReactNode;
  /** Shown below the title, such as a SegmentedControl or HeaderProgress. */
  headerContent?: ReactNode;
}

/** A large title on a tab's screen; a back button and a small title on a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  actions,
  headerContent,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTab = useNavigationState(state => state.type === 'tab');

  return (
    <Column gap="md" style={[styles.header, {paddingTop: insets.top + spacing.xs}]}>
      <Row gap="md">
        {!isTab && (
          <IconButton
            icon="chevron-back"
            label="Back"
            variant="header"
            onPress={navigation.goBack}
          />
        )}
        <Column isFlexible style={isTab && styles.subtitleFirst}>
          <AppText
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            color="onHeader"
            numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="onHeaderMuted" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {actions ? <Row>{actions}</Row> : null}
      </Row>
      {headerContent}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {padding: spacing.lg, backgroundColor: colors.header},
  subtitleFirst: {flexDirection: 'column-reverse'},
}));
