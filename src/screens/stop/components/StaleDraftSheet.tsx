import {type ReactElement, useState} from 'react';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Column} from '../../../components/Stack';
import {createVisitFromStaleDraft, isDraftStale} from '../../../domain/visitDraftConversion';
import {discardVisitDraft} from '../../../features/drafts/draftThunks';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';
import {getProgressLabel, WRITE_FAILED_MESSAGE} from '../../../features/visits/visitMessages';
import {useDevice} from '../../../hooks/useDevice';
import {useMembership} from '../../../hooks/useMembership';
import {useAppDispatch} from '../../../hooks/useStore';
import {useAppNavigation} from '../../../navigation/rootStack';
import {formatTimestamp} from '../../../utils/formatDates';

/** Covers a stale draft, because one tap on the pad would date its old counts as current. */
export function StaleDraftSheet({editor}: {editor: DraftEditor}): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {clock} = useDevice();
  const {timeZone} = useMembership().organization;
  const [isDismissed, setIsDismissed] = useState(false);
  const {draft, submitVisit, submitStatus} = editor;
  if (isDismissed || !isDraftStale(draft, clock.getTime())) {
    return null;
  }

  function restartVisit(): void {
    navigation.replace('Stop', {machineId: draft.machine.id, kitId: draft.kitId ?? undefined});
  }

  async function saveAndRestart(): Promise<void> {
    if (await submitVisit(createVisitFromStaleDraft(draft))) {
      restartVisit();
    }
  }

  function discardAndRestart(): void {
    dispatch(discardVisitDraft(draft.id));
    restartVisit();
  }

  return (
    <Sheet
      title="Unfinished visit"
      subtitle={`${formatTimestamp(draft.updatedAt, 'dayWithTime', timeZone)} · ${getProgressLabel(draft)}`}
      onClose={() => setIsDismissed(true)}
      footer={
        <Column gap="sm" isFlexible>
          <Button label="Save it and count again" onPress={saveAndRestart} />
          <Button label="Continue it" variant="secondary" onPress={() => setIsDismissed(true)} />
          <Button label="Discard it" variant="danger" onPress={discardAndRestart} />
        </Column>
      }>
      <AppText color="textMuted">
        The machine may have sold more since then. Saving records that visit at its own time, with
        its counts and fills.
      </AppText>
      {submitStatus === 'failed' && <Notice tone="danger" message={WRITE_FAILED_MESSAGE} />}
    </Sheet>
  );
}
