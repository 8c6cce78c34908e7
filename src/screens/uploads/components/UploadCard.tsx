import type {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Notice} from '../../../components/Notice';
import {Column, Row} from '../../../components/Stack';
import {SyncBadge} from '../../../components/sync/SyncBadge';
import {VisitKindTile} from '../../../components/visits/VisitKindTile';
import type {Upload} from '../../../features/uploads/uploadSelectors';
import {useMembership} from '../../../hooks/useMembership';
import {useAppSelector} from '../../../hooks/useStore';
import {describeRefusal} from '../refusalReasons';
import {selectUploadSummary} from '../uploadSummary';
import {RefusalActions} from './RefusalActions';

function UploadTile({upload}: {upload: Upload}): ReactElement {
  if (upload.entry.syncState === 'failed') {
    return <IconTile icon="alert" tone="danger" />;
  }
  if (upload.collection === 'visits') {
    return <VisitKindTile kind={upload.entry.kind} />;
  }
  return <IconTile icon={upload.collection === 'kits' ? 'cube-outline' : 'image-outline'} />;
}

interface UploadCardProps {
  upload: Upload;
  onDiscard: () => void;
}

export function UploadCard({upload, onDiscard}: UploadCardProps): ReactElement {
  const {timeZone} = useMembership().organization;
  const {title, subtitle} = useAppSelector(
    state => selectUploadSummary(state, upload, timeZone),
    shallowEqual,
  );
  const isRefused = upload.entry.syncState === 'failed';

  return (
    <Card>
      <Row gap="md">
        <UploadTile upload={upload} />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
        </Column>
        <SyncBadge syncState={upload.entry.syncState} />
      </Row>
      {isRefused && (
        <>
          <Notice tone="danger" message={describeRefusal(upload)} />
          <RefusalActions upload={upload} onDiscard={onDiscard} />
        </>
      )}
    </Card>
  );
}
