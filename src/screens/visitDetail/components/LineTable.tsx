import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ListGroup} from '../../../components/ListGroup';
import {Column, Row} from '../../../components/Stack';
import {spacing} from '../../../theme/metrics';
import type {ShownVisit} from '../shownVisit';
import {LineRow, QUANTITY_WIDTH} from './LineRow';

interface LineTableProps {
  visit: ShownVisit;
  /** Makes each line a button. */
  onCorrect?: (slotId: string) => void;
}

export function LineTable({visit, onCorrect}: LineTableProps): ReactElement | null {
  if (visit.lines.length === 0) {
    return null;
  }
  const columnTitles = visit.kind === 'service' ? ['Count', 'Filled'] : ['Count'];
  return (
    <ListGroup>
      <Row style={styles.header}>
        <Column isFlexible>
          <AppText role="heading" variant="bodyStrong">
            Counted slots
          </AppText>
          {onCorrect && (
            <AppText variant="secondary" color="textMuted">
              Tap one to correct it
            </AppText>
          )}
        </Column>
        {columnTitles.map(title => (
          <AppText
            key={title}
            aria-hidden
            variant="caption"
            color="textMuted"
            align="center"
            allowFontScaling={false}
            style={styles.columnTitle}>
            {title}
          </AppText>
        ))}
      </Row>
      {visit.lines.map(line => (
        <LineRow
          key={line.slotId}
          visit={visit}
          line={line}
          onPress={onCorrect && (() => onCorrect(line.slotId))}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'flex-end', paddingVertical: spacing.md},
  columnTitle: {width: QUANTITY_WIDTH, textTransform: 'uppercase'},
});
