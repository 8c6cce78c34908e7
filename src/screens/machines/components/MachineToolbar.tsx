import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Chip} from '../../../components/Chip';
import {SearchField} from '../../../components/SearchField';
import {Column, Row} from '../../../components/Stack';
import type {MachineCounts} from '../../../services/generatedApi';
import {spacing} from '../../../theme/metrics';
import {formatInteger} from '../../../utils/formatNumbers';

interface MachineToolbarProps {
  counts: MachineCounts | undefined;
  searchText: string;
  needsService: boolean;
  onSearchTextChange: (text: string) => void;
  onNeedsServiceChange: (needsService: boolean) => void;
}

function appendCount(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} · ${formatInteger(count)}`;
}

export function MachineToolbar({
  counts,
  searchText,
  needsService,
  onSearchTextChange,
  onNeedsServiceChange,
}: MachineToolbarProps): ReactElement {
  return (
    <Column gap="md" style={styles.toolbar}>
      <SearchField
        label="Search by name or location"
        value={searchText}
        onChangeText={onSearchTextChange}
      />
      <Row role="radiogroup" aria-label="Show">
        <Chip
          role="radio"
          label={appendCount('All', counts?.machineCount)}
          isSelected={!needsService}
          onPress={() => onNeedsServiceChange(false)}
        />
        <Chip
          role="radio"
          label={appendCount('Needs service', counts?.needsServiceCount)}
          isSelected={needsService}
          onPress={() => onNeedsServiceChange(true)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: {padding: spacing.lg, paddingBottom: spacing.xs},
});
