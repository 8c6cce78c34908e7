import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {TextButton} from '../../../components/TextButton';
import type {VisitDraft} from '../../../domain/visitDraft';
import {discardVisitDraft} from '../../../features/drafts/draftThunks';
import {useAppDispatch} from '../../../hooks/useStore';
import {useAppNavigation} from '../../../navigation/rootStack';
import {spacing} from '../../../theme/metrics';

const NEW_VISIT_TEXTS = {
  label: 'Discard this visit',
  message:
    'Its counts, photos, note and cash amount are deleted. The machine’s levels stay as they were.',
};
const REFUSED_VISIT_TEXTS = {
  label: 'Discard these changes',
  message: 'The visit stays in your uploads as you first saved it.',
};

export function DiscardButton({draft}: {draft: VisitDraft}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {label, message} = draft.completedAt === null ? NEW_VISIT_TEXTS : REFUSED_VISIT_TEXTS;

  function discardDraft(): void {
    dispatch(discardVisitDraft(draft.id));
    navigation.goBack();
  }

  return (
    <View style={styles.container}>
      <TextButton
        icon="trash-outline"
        tone="danger"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${label}?`}
          message={message}
          cancelLabel="Keep"
          confirm={{label: 'Discard', variant: 'danger', onPress: discardDraft}}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingTop: spacing.sm},
});
