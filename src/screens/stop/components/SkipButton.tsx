import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {SkipReasonSheet} from '../../../components/visits/SkipReasonSheet';
import {getDraftLines} from '../../../domain/visitDraft';
import {createSkippedVisit} from '../../../domain/visitDraftConversion';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';
import {useDevice} from '../../../hooks/useDevice';
import {formatCount} from '../../../utils/formatNumbers';
import {useFinishStop} from '../useFinishStop';

export function SkipButton({editor}: {editor: DraftEditor}): ReactElement {
  const {clock} = useDevice();
  const finishStop = useFinishStop(editor);
  const [isAsking, setIsAsking] = useState(false);
  const lineCount = getDraftLines(editor.draft).length;
  return (
    <>
      <Button label="Skip" variant="header" isCompact onPress={() => setIsAsking(true)} />
      {isAsking && (
        <SkipReasonSheet
          title="Skip this stop?"
          message={
            lineCount > 0
              ? `Skipping discards the ${formatCount(lineCount, 'count')} you entered here.`
              : 'Managers see your reason.'
          }
          confirmLabel="Skip stop"
          onSkip={reason => finishStop(createSkippedVisit(editor.draft, reason, clock.getTime()))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
