import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {useFirstRunSteps} from '../../../components/setup/useFirstRunSteps';
import {Column} from '../../../components/Stack';
import {Touchable} from '../../../components/Touchable';
import type {SetupTab} from '../../../navigation/rootStack';
import {CONTROL_HEIGHT, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';

/** Leads on to the first-run checklist's next step, once the active tab's own step is done. */
export function NextStepBanner({activeTab}: {activeTab: SetupTab}): ReactElement | null {
  const styles = useStyles();
  const steps = useFirstRunSteps() ?? [];
  const pendingSteps = steps.filter(step => !step.isDone);
  const [nextStep] = pendingSteps;
  if (!nextStep || pendingSteps.some(step => step.tab === activeTab)) {
    return null;
  }
  const label = `Next: ${nextStep.title}`;
  return (
    <Touchable aria-label={label} onPress={nextStep.open} style={styles.banner}>
      <Column isFlexible>
        <AppText variant="bodyStrong" color="accent">
          {label}
        </AppText>
      </Column>
      <Icon name="arrow-forward" color="accent" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accentTint,
  },
}));
