import {type ReactElement, useEffect} from 'react';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Footer} from '../../../components/Footer';
import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {ScrollBody} from '../../../components/ScrollBody';
import {useAppDispatch} from '../../../hooks/useStore';
import {useAppNavigation} from '../../../navigation/rootStack';
import type {ImportReport} from '../../../services/generatedApi';
import {pullChanges} from '../../../sync/pullChanges';
import {formatCount} from '../../../utils/formatNumbers';
import {describeAdditions} from '../importMessages';

function ResultSummary({report: {totals, rowCounts}}: {report: ImportReport}): ReactElement {
  const additions = describeAdditions(totals);
  return (
    <ListGroup>
      {additions !== '' && (
        <ListRow
          title="Added"
          subtitle={additions}
          leading={<IconTile icon="add" tone="success" />}
        />
      )}
      {rowCounts.changed > 0 && (
        <ListRow
          title="Changed"
          subtitle={formatCount(rowCounts.changed, 'row')}
          leading={<IconTile icon="create-outline" />}
        />
      )}
      {rowCounts.refused > 0 && (
        <ListRow
          title="Left out"
          subtitle={`${formatCount(rowCounts.refused, 'row')}, to fix and import again`}
          leading={<IconTile icon="remove" tone="danger" />}
        />
      )}
    </ListGroup>
  );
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
          message={
            report?.totals.addedMachineCount
              ? 'Next, put the new machines on a route.'
              : 'Your drivers’ phones update by themselves.'
          }>
          {report && <ResultSummary report={report} />}
        </EmptyState>
      </ScrollBody>
      <Footer>
        <Button label="Done" isFlexible onPress={navigation.goBack} />
      </Footer>
    </>
  );
}
