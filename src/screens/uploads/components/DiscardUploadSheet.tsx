import type {ReactElement} from 'react';

import {ConfirmSheet} from '../../../components/ConfirmSheet';
import type {Upload} from '../../../features/uploads/uploadSelectors';
import {discardUpload} from '../../../features/uploads/uploadThunks';
import {useAppDispatch} from '../../../hooks/useStore';

const TEXT_BY_COLLECTION = {
  visits: {
    noun: 'visit',
    message: 'Its counts, fills and photos exist only on this phone, and will never reach Sales.',
  },
  kits: {noun: 'kit', message: 'Your changes to the kit are deleted. Your visits are kept.'},
  photos: {noun: 'photo', message: 'The photo is deleted. Its visit is kept.'},
};

interface DiscardUploadSheetProps {
  upload: Upload;
  onClose: () => void;
}

export function DiscardUploadSheet({upload, onClose}: DiscardUploadSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const {noun, message} = TEXT_BY_COLLECTION[upload.collection];

  function handleDiscard(): void {
    dispatch(discardUpload(upload));
    onClose();
  }

  return (
    <ConfirmSheet
      title={`Discard this ${noun}?`}
      message={`${message} This can’t be undone.`}
      confirm={{label: `Discard ${noun}`, variant: 'danger', onPress: handleDiscard}}
      cancelLabel="Keep"
      onCancel={onClose}
    />
  );
}
