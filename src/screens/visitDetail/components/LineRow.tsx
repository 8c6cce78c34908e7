import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Badge, type BadgeProps} from '../../../components/Badge';
import {Column, Row} from '../../../components/Stack';
import {Touchable} from '../../../components/Touchable';
import {useMembership} from '../../../hooks/useMembership';
import {radius, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';
import {formatMoney} from '../../../utils/formatNumbers';
import type {ShownLine, ShownVisit} from '../shownVisit';

export const QUANTITY_WIDTH = 44;
const CODE_WIDTH = 28;

function listBadges(visit: ShownVisit, line: ShownLine): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (line.isSwap || line.swappedFromProductName) {
    const label = line.swappedFromProductName ? 'Swap' : 'First load';
    badges.push({label, tone: 'accent', icon: 'swap-horizontal'});
  }
  if (line.removed > 0) {
    badges.push({
      label: `${line.removed} ${line.removalReason ?? 'removed'}`,
      tone: line.removalReason ? 'danger' : 'neutral',
      icon: line.removalReason ? 'trash-outline' : 'remove-circle-outline',
    });
  }
  if (line.countAboveExpected) {
    badges.push({label: 'Count above expected', tone: 'warning', icon: 'warning'});
  }
  if (visit.corrections?.some(({slotId}) => slotId === line.slotId)) {
    badges.push({label: 'Corrected', tone: 'accent', icon: 'pencil'});
  }
  return badges;
}

interface LineRowProps {
  visit: ShownVisit;
  line: ShownLine;
  onPress?: () => void;
}

export function LineRow({visit, line, onPress}: LineRowProps): ReactElement {
  const styles = useStyles();
  const {currency} = useMembership().organization;
  const badges = listBadges(visit, line);
  const {counted, filled} = line;
  const isService = visit.kind === 'service';
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible onPress={onPress} style={styles.row}>
      <Row>
        <AppText variant="secondaryStrong" color="textMuted" style={styles.code}>
          {line.slotCode}
        </AppText>
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {line.productName}
          </AppText>
          {line.revenue !== undefined && isService && !visit.isVoided && (
            <AppText variant="secondary" color="textMuted">
              {line.unitsSold} sold · {formatMoney(line.revenue, currency)}
              {line.swappedFromProductName !== null && ' before the swap'}
            </AppText>
          )}
        </Column>
        {Object.entries(isService ? {counted, filled} : {counted}).map(([name, value]) => (
          <View key={name} style={[styles.quantity, onPress && styles.editable]}>
            <AppText variant="figure" aria-label={`${name} ${value}`}>
              {value}
            </AppText>
          </View>
        ))}
      </Row>
      {line.swappedFromProductName !== null && (
        <AppText variant="secondary" color="textMuted" style={styles.indented}>
          Replaced {line.swappedFromProductName}
        </AppText>
      )}
      {badges.length > 0 && (
        <Row gap="xs" isWrapping style={styles.indented}>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </Container>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {gap: 6, paddingVertical: 10},
  code: {minWidth: CODE_WIDTH},
  quantity: {
    alignItems: 'center',
    justifyContent: 'center',
    width: QUANTITY_WIDTH,
    minHeight: 40,
    borderRadius: radius.field,
  },
  editable: {backgroundColor: colors.surfaceRaised},
  indented: {marginLeft: CODE_WIDTH + spacing.sm},
}));
