import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {ServiceReason} from '../../services/generatedApi';
import {Badge, type BadgeProps} from '../Badge';
import {Row} from '../Stack';

const BADGE_BY_REASON: Record<ServiceReason, BadgeProps> = {
  emptySlot: {label: 'Empty slot', tone: 'danger', icon: 'alert-circle'},
  lowStock: {label: 'Low stock', tone: 'warning', icon: 'trending-down'},
  overdue: {label: 'Overdue', tone: 'accent', icon: 'time'},
};

export function ServiceReasonBadges({reasons}: {reasons: readonly ServiceReason[]}): ReactElement {
  return (
    <Row gap="xs" isWrapping style={styles.badges}>
      {reasons.map(reason => (
        <Badge key={reason} {...BADGE_BY_REASON[reason]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: {flexShrink: 1},
});
