import {type ReactElement, type ReactNode, useState} from 'react';

import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {FloatingSpacer} from '../../../components/FloatingSpacer';
import {List} from '../../../components/List';
import {ListGroupItem} from '../../../components/ListGroupItem';
import {Column, Row} from '../../../components/Stack';
import type {ImportReport} from '../../../services/generatedApi';
import {formatCount, formatInteger} from '../../../utils/formatNumbers';
import {type ListedOutcome, OutcomeTile} from './OutcomeTile';
import {PreviewRow} from './PreviewRow';

const OUTCOMES: ListedOutcome[] = ['added', 'changed', 'refused'];

interface PreviewListProps {
  report: ImportReport;
  /** Blank for a CSV file. */
  sheetName: string;
  /** Shown between the counts and the rows. */
  children: ReactNode;
}

export function PreviewList({report, sheetName, children}: PreviewListProps): ReactElement {
  const {rowCounts} = report;
  const [chosenOutcome, setChosenOutcome] = useState<ListedOutcome>('refused');
  const outcome = [chosenOutcome, ...OUTCOMES].find(candidate => rowCounts[candidate] > 0);
  const rows = report.rows.filter(row => row.outcome === outcome);
  const caption = [
    sheetName && `From the sheet “${sheetName}”.`,
    outcome && rowCounts.unchanged > 0 && `${formatCount(rowCounts.unchanged, 'row')} unchanged.`,
    outcome &&
      rows.length < rowCounts[outcome] &&
      `Showing the first ${formatInteger(rows.length)}.`,
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <List
      items={rows}
      hasRowGaps={false}
      getKey={row => String(row.number)}
      renderItem={(row, index) => (
        <ListGroupItem index={index} itemCount={rows.length}>
          <PreviewRow row={row} />
        </ListGroupItem>
      )}
      header={
        <Column gap="md">
          <Row role="radiogroup" aria-label="Rows">
            {OUTCOMES.map(candidate => (
              <OutcomeTile
                key={candidate}
                outcome={candidate}
                rowCount={rowCounts[candidate]}
                isSelected={candidate === outcome}
                onPress={() => setChosenOutcome(candidate)}
              />
            ))}
          </Row>
          {children}
          {caption !== '' && (
            <AppText variant="secondary" color="textMuted">
              {caption}
            </AppText>
          )}
        </Column>
      }
      footer={<FloatingSpacer />}
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title="Already up to date"
          message="Every row of this file matches what you have in Fillrun."
        />
      }
    />
  );
}
