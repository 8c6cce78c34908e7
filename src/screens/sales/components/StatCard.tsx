import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Column, Row} from '../../../components/Stack';
import type {Tone} from '../../../theme/colors';
import {spacing} from '../../../theme/metrics';
import {formatInteger} from '../../../utils/formatNumbers';

interface ChangeProps {
  changePct: number | null;
  /** The length of both periods. */
  dayCount: number;
}

function Change({changePct, dayCount}: ChangeProps): ReactElement {
  const priorPeriod = dayCount === 1 ? 'prior day' : `prior ${dayCount}\u00A0days`;
  if (!changePct) {
    return (
      <AppText variant="secondary" color="textMuted">
        {changePct === null ? 'None in' : '0% vs'} {priorPeriod}
      </AppText>
    );
  }
  return (
    <AppText variant="secondary" color="textMuted">
      <AppText variant="secondaryStrong" color={changePct > 0 ? 'success' : 'danger'}>
        {changePct > 0 ? '↑' : '↓'} {formatInteger(Math.abs(changePct))}%
      </AppText>{' '}
      vs {priorPeriod}
    </AppText>
  );
}

interface StatCardProps extends ChangeProps {
  label: string;
  icon: IconName;
  tone: Tone;
  value: string;
  fontSize: number;
  isFullWidth: boolean;
}

export function StatCard({
  label,
  icon,
  tone,
  value,
  fontSize,
  isFullWidth,
  ...changeProps
}: StatCardProps): ReactElement {
  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidth]}>
      <Column accessible role="group" aria-label={`${label}: ${value}`} gap="sm">
        <Row>
          <IconTile icon={icon} tone={tone} size={32} />
          <Column isFlexible>
            <AppText variant="label" color="textMuted">
              {label}
            </AppText>
          </Column>
        </Row>
        <AppText variant="figureLarge" numberOfLines={1} adjustsFontSizeToFit style={{fontSize}}>
          {value}
        </AppText>
      </Column>
      <Change {...changeProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexBasis: '40%', flexGrow: 1, gap: spacing.xxs},
  fullWidth: {flexBasis: '100%'},
});
