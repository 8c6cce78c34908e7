import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Column, Row} from '../../../components/Stack';
import {useMembership} from '../../../hooks/useMembership';
import type {ImportRow} from '../../../services/generatedApi';
import {spacing} from '../../../theme/metrics';
import {describeChange, describeRefusal} from '../importMessages';

export function PreviewRow({row}: {row: ImportRow}): ReactElement {
  const {currency} = useMembership().organization;
  return (
    <Column accessible gap="xxs" style={styles.row}>
      <Row>
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {row.name || 'No name'}
          </AppText>
        </Column>
        <Badge label={`Row ${row.number}`} tone={row.cause ? 'danger' : 'neutral'} />
      </Row>
      <AppText variant="secondary" color="textMuted">
        {row.cause
          ? describeRefusal(row.cause)
          : row.changes.map(change => describeChange(change, currency)).join(' · ')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
});
