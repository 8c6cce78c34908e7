import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {TextButton} from '../../../components/TextButton';
import type {VisitDraft} from '../../../domain/visitDraft';
import {spacing} from '../../../theme/metrics';
import {DiscardDraftSheet, getDiscardLabel} from './DiscardDraftSheet';

export function DiscardButton({draft}: {draft: VisitDraft}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.container}>
      <TextButton
        icon="trash-outline"
        tone="neutral"
        label={getDiscardLabel(draft)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DiscardDraftSheet draft={draft} onCancel={() => setIsConfirming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingTop: spacing.sm},
});
