import {createSelector} from '@reduxjs/toolkit';
import {type ReactElement, useState} from 'react';

import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {Footer} from '../../components/Footer';
import {List} from '../../components/List';
import {Screen} from '../../components/Screen';
import {SyncButton} from '../../components/sync/SyncButton';
import {selectUploads, type Upload} from '../../features/uploads/uploadSelectors';
import {useAppSelector} from '../../hooks/useStore';
import {formatInteger} from '../../utils/formatNumbers';
import {DiscardUploadSheet} from './components/DiscardUploadSheet';
import {UploadCard} from './components/UploadCard';

/** The photos of a refused visit are left out, because they are resent or discarded with it. */
const selectUploadsByState = createSelector([selectUploads], uploads => {
  const failed = uploads.filter(({entry}) => entry.syncState === 'failed');
  const failedIds = new Set(failed.map(upload => upload.id));
  const waiting = uploads.filter(
    ({collection, entry}) =>
      entry.syncState === 'local' && !(collection === 'photos' && failedIds.has(entry.visitId)),
  );
  return {failed, waiting};
});

/** "1 failed · 3 waiting". */
function formatCounts(uploadsByState: Record<string, Upload[]>): string {
  return Object.entries(uploadsByState)
    .filter(([, uploads]) => uploads.length > 0)
    .map(([state, uploads]) => `${formatInteger(uploads.length)} ${state}`)
    .join(' · ');
}

export function UploadsScreen(): ReactElement {
  const {failed, waiting} = useAppSelector(selectUploadsByState);
  const [uploadToDiscard, setUploadToDiscard] = useState<Upload | null>(null);

  return (
    <Screen title="Uploads" subtitle={formatCounts({failed, waiting})}>
      <List
        items={[...failed, ...waiting]}
        getKey={upload => upload.id}
        renderItem={upload => (
          <UploadCard upload={upload} onDiscard={() => setUploadToDiscard(upload)} />
        )}
        header={
          waiting.length > 0 ? (
            <AppText variant="secondary" color="textMuted">
              Anything marked Local is safe on this phone, and uploads by itself when there is a
              signal.
            </AppText>
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Everything is uploaded"
            message="Visits, kits and photos wait here while you have no signal."
          />
        }
      />
      {waiting.length > 0 && (
        <Footer>
          <SyncButton label="Upload now" icon="cloud-upload-outline" isFlexible />
        </Footer>
      )}
      {uploadToDiscard && (
        <DiscardUploadSheet upload={uploadToDiscard} onClose={() => setUploadToDiscard(null)} />
      )}
    </Screen>
  );
}
