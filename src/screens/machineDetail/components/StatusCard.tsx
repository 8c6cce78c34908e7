import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {FillBar} from '../../../components/machines/FillBar';
import {ServiceReasonBadges} from '../../../components/machines/ServiceReasonBadges';
import {Row} from '../../../components/Stack';
import type {MachineStatus} from '../../../domain/stock';
import {useMembership} from '../../../hooks/useMembership';
import type {Machine} from '../../../services/generatedApi';
import {spacing} from '../../../theme/metrics';
import {typography} from '../../../theme/typography';
import {formatTimestamp} from '../../../utils/formatDates';

interface StatusCardProps {
  machine: Machine;
  status: MachineStatus;
}

export function StatusCard({machine, status}: StatusCardProps): ReactElement {
  const {timeZone} = useMembership().organization;
  const {lastVisitAt, serviceIntervalDays} = machine;
  return (
    <Card style={styles.card}>
      <Row isWrapping style={styles.spread}>
        {status.fillPct === null ? (
          <AppText variant="heading">No products yet</AppText>
        ) : (
          <AppText variant="secondary" color="textMuted" style={styles.figure}>
            <AppText variant="figureLarge">{status.fillPct}%</AppText> full, estimated
          </AppText>
        )}
        <ServiceReasonBadges reasons={status.reasons} />
      </Row>
      {status.fillPct !== null && <FillBar fillPct={status.fillPct} />}
      <Row isWrapping style={styles.spread}>
        <AppText variant="secondary" color="textMuted">
          {lastVisitAt
            ? `Last visit ${formatTimestamp(lastVisitAt, 'day', timeZone)}`
            : 'Not serviced yet'}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {serviceIntervalDays === 1 ? 'Every day' : `Every ${serviceIntervalDays} days`}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  spread: {justifyContent: 'space-between'},
  figure: {lineHeight: typography.figureLarge.lineHeight},
});
