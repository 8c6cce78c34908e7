import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {Column, Row} from '../../../components/Stack';
import type {VisitDraft} from '../../../domain/visitDraft';
import {selectMachine} from '../../../features/snapshot/snapshotSelectors';
import {selectLocalVisit} from '../../../features/uploads/uploadSelectors';
import {useMembership} from '../../../hooks/useMembership';
import {useAppSelector} from '../../../hooks/useStore';
import {spacing} from '../../../theme/metrics';
import {describeRefusal} from '../../uploads/refusalReasons';

/** What the driver should read before the first slot. */
export function StopNotices({draft: {id, machine}}: {draft: VisitDraft}): ReactElement | null {
  const {isManager} = useMembership();
  const visit = useAppSelector(state => selectLocalVisit(state, id));
  const isRefused = visit?.syncState === 'failed';
  // A manager may visit any machine, so for them only an archived one is off the route.
  const isOffRoute = useAppSelector(
    state => selectMachine(state, machine.id)?.archived ?? !isManager,
  );
  const hasSlots = machine.slots.length > 0;

  if (hasSlots && !isRefused && !isOffRoute && !machine.locationText && !machine.accessNotes) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.notices}>
      {machine.locationText ? (
        <Row gap="xs" style={styles.location}>
          <Icon name="location-outline" size={16} color="textMuted" />
          <Column isFlexible>
            <AppText variant="secondaryStrong" color="textMuted">
              {machine.locationText}
            </AppText>
          </Column>
        </Row>
      ) : null}
      {isRefused && (
        <Notice
          tone="warning"
          message={describeRefusal({collection: 'visits', id, entry: visit})}
        />
      )}
      {machine.accessNotes ? (
        <Notice tone="accent" icon="key" message={machine.accessNotes} />
      ) : null}
      {isOffRoute && !isRefused && (
        <Notice
          tone="warning"
          message="This machine is no longer on your route. You can still complete this visit."
        />
      )}
      {!hasSlots && (
        <Notice
          tone="accent"
          message="This machine has no slots yet. You can still record photos, a note and cash."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: {paddingTop: spacing.md},
  location: {paddingHorizontal: spacing.sm},
});
