import type {ReactElement} from 'react';

import {EmptyState} from '../../../components/EmptyState';
import {Notice} from '../../../components/Notice';
import {FirstRunChecklist} from '../../../components/setup/FirstRunChecklist';
import {useFirstRunSteps} from '../../../components/setup/useFirstRunSteps';

const TITLE = 'Sales appear after the first completed visit';

export function NoVisitsState(): ReactElement {
  const firstRunSteps = useFirstRunSteps();
  if (firstRunSteps) {
    return (
      <>
        <FirstRunChecklist steps={firstRunSteps} />
        <Notice tone="accent" message={TITLE} />
      </>
    );
  }
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={TITLE}
      message="Fillrun works out what sold from your drivers’ counts."
    />
  );
}
