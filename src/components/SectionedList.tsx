import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme/metrics';
import {List, type ListProps} from './List';
import {ListGroupItem} from './ListGroupItem';
import {Section} from './Section';

export interface ListSection {
  key: string;
  title: string;
  action?: ReactNode;
  /** Joins the rows into one card. Otherwise each row brings its own. */
  isGrouped?: boolean;
  rows: readonly {key: string; render: () => ReactElement}[];
}

interface Cell {
  section: ListSection;
  /** Null for the section's title. */
  rowIndex: number | null;
  key: string;
}

interface SectionedListProps extends Pick<
  ListProps<Cell>,
  'emptyState' | 'header' | 'footer' | 'onRefresh'
> {
  sections: readonly ListSection[];
}

function getCells(section: ListSection): Cell[] {
  const rowCells = section.rows.map((row, rowIndex) => ({
    section,
    rowIndex,
    key: `${section.key}/${row.key}`,
  }));
  return rowCells.length > 0 ? [{section, rowIndex: null, key: section.key}, ...rowCells] : [];
}

function renderCell({section, rowIndex}: Cell, cellIndex: number): ReactElement {
  if (rowIndex === null) {
    return (
      <View style={[!section.action && styles.title, cellIndex > 0 && styles.sectionGap]}>
        <Section title={section.title} action={section.action} />
      </View>
    );
  }
  const row = section.rows[rowIndex]?.render();
  return section.isGrouped ? (
    <ListGroupItem index={rowIndex} itemCount={section.rows.length}>
      {row}
    </ListGroupItem>
  ) : (
    <View style={rowIndex > 0 && styles.rowGap}>{row}</View>
  );
}

/** A virtualized list of titled sections. A section without rows is left out. */
export function SectionedList({sections, ...listProps}: SectionedListProps): ReactElement {
  return (
    <List
      hasRowGaps={false}
      items={sections.flatMap(getCells)}
      getKey={cell => cell.key}
      getItemType={cell => (cell.rowIndex === null ? 'title' : cell.section.key)}
      renderItem={renderCell}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  title: {paddingBottom: spacing.sm},
  sectionGap: {paddingTop: spacing.lg},
  rowGap: {paddingTop: spacing.sm},
});
