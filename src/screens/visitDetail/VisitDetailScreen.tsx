import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';

import {IconButton} from '../../components/IconButton';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {selectProductsById} from '../../features/snapshot/snapshotSelectors';
import {selectLocalVisit} from '../../features/uploads/uploadSelectors';
import {useMembership} from '../../hooks/useMembership';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/rootStack';
import {useGetVisitQuery} from '../../services/generatedApi';
import {formatTimestamp} from '../../utils/formatDates';
import {LineTable} from './components/LineTable';
import {StatusNotice} from './components/StatusNotice';
import {VisitCard} from './components/VisitCard';
import {VisitPhotos} from './components/VisitPhotos';
import {CorrectableLines} from './corrections/CorrectableLines';
import {CorrectCashButton} from './corrections/CorrectCashButton';
import {CorrectionHistory} from './corrections/CorrectionHistory';
import {VoidVisitButton} from './corrections/VoidVisitButton';
import {convertLocalVisit} from './shownVisit';

export function VisitDetailScreen({navigation, route}: ScreenProps<'VisitDetail'>): ReactElement {
  const {visitId} = route.params;
  const {member, organization, isManager} = useMembership();
  const productsById = useAppSelector(selectProductsById);
  const localVisit = useAppSelector(state => selectLocalVisit(state, visitId));
  const isOnServer = !localVisit || localVisit.syncState === 'synced';
  const query = useGetVisitQuery(isOnServer ? {id: visitId} : skipToken);
  const serverVisit = query.currentData;
  const shownVisit =
    serverVisit ?? (localVisit && convertLocalVisit(localVisit, member.displayName, productsById));

  return (
    <Screen
      title={shownVisit?.machineName ?? 'Visit'}
      subtitle={
        shownVisit &&
        formatTimestamp(shownVisit.completedAt, 'dayWithYearAndTime', organization.timeZone)
      }
      actions={
        shownVisit && (
          <IconButton
            icon="grid-outline"
            label="Open machine"
            variant="header"
            onPress={() =>
              navigation.navigate('MachineDetail', {machineId: shownVisit.machineId}, {pop: true})
            }
          />
        )
      }>
      <QueryContent query={{...query, currentData: shownVisit}}>
        {visit => (
          <ScrollBody onRefresh={isOnServer ? query.refetch : undefined}>
            <StatusNotice visit={visit} syncState={localVisit?.syncState} />
            <VisitCard visit={visit} syncState={localVisit?.syncState} />
            <VisitPhotos visitId={visitId} uploadedPhotos={serverVisit?.photos ?? []} />
            <CorrectionHistory corrections={serverVisit?.corrections ?? []} />
            {isManager && serverVisit && !visit.isVoided && visit.kind !== 'skipped' ? (
              <>
                <CorrectableLines visit={serverVisit} />
                {visit.kind === 'service' && <CorrectCashButton visit={serverVisit} />}
                <VoidVisitButton visit={serverVisit} />
              </>
            ) : (
              <LineTable visit={visit} />
            )}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
