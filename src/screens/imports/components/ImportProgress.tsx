import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/ProgressBar';
import {ScrollBody} from '../../../components/ScrollBody';
import {Column} from '../../../components/Stack';
import {getErrorMessage} from '../../../services/errorMessages';
import {useTheme} from '../../../theme/useTheme';

const TEXTS_BY_PHASE = {
  uploading: {title: 'Sending your file', message: 'Nothing is saved yet.'},
  reading: {title: 'Reading your file', message: 'Nothing is saved yet.'},
  previewing: {title: 'Checking every row', message: 'Nothing is saved yet.'},
  applying: {title: 'Importing', message: 'It carries on if you leave this screen.'},
};

interface ImportProgressProps {
  phase: keyof typeof TEXTS_BY_PHASE;
  progressPct?: number;
  error?: unknown;
}

export function ImportProgress({phase, progressPct, error}: ImportProgressProps): ReactElement {
  const {colors} = useTheme();
  return (
    <ScrollBody>
      {error ? <Notice tone="warning" message={getErrorMessage(error)} /> : null}
      <EmptyState icon="document-text-outline" {...TEXTS_BY_PHASE[phase]}>
        <Column
          accessible
          role="progressbar"
          aria-label="Progress"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={progressPct}
          gap="sm">
          {progressPct ? (
            <>
              <ProgressBar value={progressPct} total={100} />
              <AppText variant="figure" align="center">
                {progressPct}%
              </AppText>
            </>
          ) : (
            <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          )}
        </Column>
      </EmptyState>
    </ScrollBody>
  );
}
