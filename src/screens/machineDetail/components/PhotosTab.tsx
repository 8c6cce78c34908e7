import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {PhotoGrid} from '../../../components/photos/PhotoGrid';
import {Section} from '../../../components/Section';
import {selectLocalPhotosById} from '../../../features/uploads/uploadSelectors';
import {useMembership} from '../../../hooks/useMembership';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {useAppSelector} from '../../../hooks/useStore';
import {api} from '../../../services/generatedApi';
import {spacing} from '../../../theme/metrics';
import {formatTimestamp} from '../../../utils/formatDates';
import {groupPhotosByVisit, type PhotoGroup} from '../history';
import {useLocalVisits} from '../useLocalVisits';

export function PhotosTab({machineId}: {machineId: string}): ReactElement {
  const {timeZone} = useMembership().organization;
  const query = usePagedQuery(api.endpoints.listPhotos, {machineId});
  const localVisits = useLocalVisits(machineId);
  const localPhotosById = useAppSelector(selectLocalPhotosById);

  function renderGroup({timestamp, photos}: PhotoGroup): ReactElement {
    const caption = formatTimestamp(timestamp, 'dayWithYear', timeZone);
    return (
      <View style={styles.group}>
        <Section title={caption}>
          <PhotoGrid photos={photos.map(photo => ({...photo, caption}))} />
        </Section>
      </View>
    );
  }

  return (
    <PagedList
      query={{...query, items: groupPhotosByVisit(query.items, localVisits, localPhotosById)}}
      getKey={group => group.visitId}
      renderItem={renderGroup}
      emptyState={
        <EmptyState
          icon="images-outline"
          title="No photos yet"
          message="Photos taken during a visit appear here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  group: {paddingBottom: spacing.sm},
});
