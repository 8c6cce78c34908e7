import {type ReactElement, useState} from 'react';

import {IconButton} from '../../components/IconButton';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {type Segment, SegmentedControl} from '../../components/SegmentedControl';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {useMachine} from '../../hooks/useMachine';
import {useMembership} from '../../hooks/useMembership';
import type {ScreenProps} from '../../navigation/rootStack';
import {PhotosTab} from './components/PhotosTab';
import {StockTab} from './components/StockTab';
import {VisitActions} from './components/VisitActions';
import {VisitsTab} from './components/VisitsTab';

type DetailTab = 'slots' | 'visits' | 'photos';

const SEGMENTS: Segment<DetailTab>[] = [
  {value: 'slots', label: 'Slots'},
  {value: 'visits', label: 'Visits'},
  {value: 'photos', label: 'Photos'},
];

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={108} />
    <SkeletonBlock height={320} />
  </Skeleton>
);

export function MachineDetailScreen({
  navigation,
  route,
}: ScreenProps<'MachineDetail'>): ReactElement {
  const {machineId} = route.params;
  const {isManager} = useMembership();
  const [activeTab, setActiveTab] = useState<DetailTab>('slots');
  const query = useMachine(machineId);

  return (
    <Screen
      title={query.currentData?.name ?? 'Machine'}
      subtitle={query.currentData?.locationText}
      actions={
        isManager && (
          <IconButton
            icon="create-outline"
            label="Edit machine"
            variant="header"
            onPress={() => navigation.navigate('MachineEditor', {machineId})}
          />
        )
      }
      headerContent={
        <SegmentedControl segments={SEGMENTS} value={activeTab} onChange={setActiveTab} />
      }>
      <QueryContent query={query} skeleton={SKELETON}>
        {machine => (
          <>
            {activeTab === 'slots' && <StockTab machine={machine} onRefresh={query.refetch} />}
            {activeTab === 'visits' && <VisitsTab machineId={machineId} />}
            {activeTab === 'photos' && <PhotosTab machineId={machineId} />}
            {!machine.archived && <VisitActions machine={machine} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
