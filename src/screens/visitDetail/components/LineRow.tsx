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

function listDetails(visit: ShownVisit, line: ShownLine, currency: string): string[] {
  const details = [];
  if (line.swappedFromProductName) {
    details.push(`Was ${line.swappedFromProductName}`);
  }
  if (line.revenue && visit.kind === 'service' && !visit.isVoided) {
    details.push(`${line.unitsSold} sold · ${formatMoney(line.revenue, currency)}`);
  }
  return details;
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
  const details = listDetails(visit, line, currency);
  const {counted, filled} = line;
  const quantities = Object.entries(visit.kind === 'service' ? {counted, filled} : {counted});
  const label = [
    `${line.slotCode} ${line.productName}`,
    ...quantities.map(([name, value]) => `${name} ${value}`),
    ...details,
    ...badges.map(badge => badge.label),
  ].join(', ');
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={label}
      onPress={onPress}
      style={styles.row}>
      <Row>
        <AppText variant="secondaryStrong" color="textMuted" style={styles.code}>
          {line.slotCode}
        </AppText>
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {line.productName}
          </AppText>
          {details.map(detail => (
            <AppText key={detail} variant="secondary" color="textMuted" numberOfLines={3}>
              {detail}
            </AppText>
          ))}
        </Column>
        {quantities.map(([name, value]) => (
          <View key={name} style={[styles.quantity, onPress && styles.editable]}>
            <AppText variant="figure">{value}</AppText>
          </View>
        ))}
      </Row>
      {badges.length > 0 && (
        <Row gap="xs" isWrapping style={styles.badges}>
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
  badges: {marginLeft: CODE_WIDTH + spacing.sm},
}));
