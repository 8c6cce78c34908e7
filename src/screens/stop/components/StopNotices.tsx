import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Notice} from '../../../components/Notice';
import {Column} from '../../../components/Stack';
import type {VisitDraft} from '../../../domain/visitDraft';
import {isDraftStale} from '../../../domain/visitDraftConversion';
import {selectMachine} from '../../../features/snapshot/snapshotSelectors';
import {useDevice} from '../../../hooks/useDevice';
import {useMembership} from '../../../hooks/useMembership';
import {useAppSelector} from '../../../hooks/useStore';
import {spacing} from '../../../theme/metrics';
import {formatTimestamp} from '../../../utils/formatDates';
import {DiscardButton} from './DiscardButton';

/** What the driver should read before the first slot. */
export function StopNotices({initialDraft}: {initialDraft: VisitDraft}): ReactElement | null {
  const {clock} = useDevice();
  const {isManager, organization} = useMembership();
  const {machine, updatedAt} = initialDraft;
  const [isStale] = useState(() => isDraftStale(initialDraft, clock.getTime()));
  const isOffRoute = useAppSelector(
    state => selectMachine(state, machine.id)?.archived ?? !isManager,
  );
  const hasSlots = machine.slots.length > 0;

  if (hasSlots && !isStale && !isOffRoute && !machine.accessNotes) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.notices}>
      {machine.accessNotes ? (
        <Notice tone="accent" icon="key" message={machine.accessNotes} />
      ) : null}
      {isOffRoute && (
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
      {isStale && (
        <>
          <Notice
            tone="warning"
            message={`These entries are from ${formatTimestamp(updatedAt, 'dayWithTime', organization.timeZone)}. Complete that visit as it is, or discard it to count again.`}
          />
          <DiscardButton draft={initialDraft} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: {paddingTop: spacing.md},
});
