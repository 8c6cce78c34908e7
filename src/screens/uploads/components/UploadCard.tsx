import type {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Notice} from '../../../components/Notice';
import {Column, Row} from '../../../components/Stack';
import {SyncBadge} from '../../../components/sync/SyncBadge';
import type {Upload} from '../../../features/uploads/uploadSelectors';
import {useMembership} from '../../../hooks/useMembership';
import {useAppSelector} from '../../../hooks/useStore';
import {describeRefusal} from '../refusalReasons';
import {selectUploadSummary} from '../uploadSummary';
import {RefusalActions} from './RefusalActions';

interface UploadCardProps {
  upload: Upload;
  onDiscard: () => void;
}

export function UploadCard({upload, onDiscard}: UploadCardProps): ReactElement {
  const {timeZone} = useMembership().organization;
  const {icon, title, subtitle} = useAppSelector(
    state => selectUploadSummary(state, upload, timeZone),
    shallowEqual,
  );
  const isRefused = upload.entry.syncState === 'failed';

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={isRefused ? 'alert' : icon} tone={isRefused ? 'danger' : 'accent'} />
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
