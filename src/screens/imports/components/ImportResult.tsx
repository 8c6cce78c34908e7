import {type ReactElement, useEffect} from 'react';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Footer} from '../../../components/Footer';
import {ScrollBody} from '../../../components/ScrollBody';
import {useAppDispatch} from '../../../hooks/useStore';
import {useAppNavigation} from '../../../navigation/rootStack';
import type {ImportReport} from '../../../services/generatedApi';
import {pullChanges} from '../../../sync/pullChanges';
import {formatCount} from '../../../utils/formatNumbers';
import {describeAdditions} from '../importMessages';

function describeResult({totals, rowCounts}: ImportReport): string {
  const additions = describeAdditions(totals);
  return [
    additions && `Added ${additions}.`,
    rowCounts.changed > 0 && `Saved the changes in ${formatCount(rowCounts.changed, 'row')}.`,
    rowCounts.refused > 0 &&
      `Left out ${formatCount(rowCounts.refused, 'row')}, which you can fix and import again.`,
    totals.addedMachineCount > 0 && 'Put new machines on a route, so that a driver sees them.',
  ]
    .filter(Boolean)
    .join('\n');
}

export function ImportResult({report}: {report: ImportReport | null}): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  // The worker committed after the apply request, and so after the pull that the request triggered.
  useEffect(() => {
    dispatch(pullChanges());
  }, [dispatch]);

  return (
    <>
      <ScrollBody>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title="Import complete"
          message={report ? describeResult(report) : ''}
        />
      </ScrollBody>
      <Footer>
        <Button label="Done" isFlexible onPress={navigation.goBack} />
      </Footer>
    </>
  );
}
