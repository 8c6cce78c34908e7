import type {ReactElement} from 'react';

import {PhotoGrid} from '../../../components/photos/PhotoGrid';
import {Section} from '../../../components/Section';
import {selectLocalPhotosById} from '../../../features/uploads/uploadSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {VisitPhoto} from '../../../services/generatedApi';

interface VisitPhotosProps {
  visitId: string;
  uploadedPhotos: readonly VisitPhoto[];
}

/** The uploaded photos, followed by those that are still waiting on this phone. */
export function VisitPhotos({visitId, uploadedPhotos}: VisitPhotosProps): ReactElement | null {
  const waitingPhotos = Object.values(useAppSelector(selectLocalPhotosById)).filter(
    photo => photo.visitId === visitId && !uploadedPhotos.some(({id}) => id === photo.id),
  );
  const photos = [...uploadedPhotos, ...waitingPhotos];
  if (photos.length === 0) {
    return null;
  }
  return (
    <Section title="Photos">
      <PhotoGrid photos={photos} />
    </Section>
  );
}
