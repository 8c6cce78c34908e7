import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {type KitProgress, selectKitProgress} from '../../features/kits/progressSelectors';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {Kit} from '../../services/generatedApi';
import {syncNow} from '../../sync/syncNow';
import {spacing} from '../../theme/metrics';
import {formatCases} from '../../utils/formatCases';
import {formatCount, formatInteger} from '../../utils/formatNumbers';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Divider} from '../Divider';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {Notice} from '../Notice';
import {type ListSection, SectionedList} from '../SectionedList';
import {Column, Row} from '../Stack';
import {buildFinishedSection} from './FinishedStopRow';

function describeUploads({finishedStops}: KitProgress): string {
  const syncStates = finishedStops.map(stop => stop.visit?.syncState);
  const failedCount = syncStates.filter(state => state === 'failed').length;
  const localCount = syncStates.filter(state => state === 'local').length;
  if (failedCount > 0) {
    return `${formatCount(failedCount, 'visit needs', 'visits need')} fixing. See below.`;
  }
  return localCount > 0
    ? `${formatCount(localCount, 'visit')} will upload as soon as you have a signal.`
    : 'Every visit is uploaded.';
}

function Figure({label, value}: {label: string; value: number}): ReactElement {
  return (
    <Column isFlexible accessible role="group" aria-label={`${label}: ${formatInteger(value)}`}>
      <AppText variant="figureLarge" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {formatInteger(value)}
      </AppText>
      <AppText variant="secondary" color="textMuted" align="center">
        {label}
      </AppText>
    </Column>
  );
}

function TotalsCard({progress}: {progress: KitProgress}): ReactElement {
  const {finishedStops, filledUnitCount} = progress;
  const skippedCount = finishedStops.filter(stop => stop.outcome === 'skipped').length;
  return (
    <Card>
      <Column gap="sm" style={styles.headline}>
        <IconTile icon="flag" tone="success" size={64} />
        <Column>
          <AppText role="heading" variant="subtitle" align="center">
            Route finished
          </AppText>
          <AppText variant="secondary" color="textMuted" align="center">
            {describeUploads(progress)}
          </AppText>
        </Column>
      </Column>
      <Divider />
      <Row gap="xxs">
        <Figure label="Serviced" value={finishedStops.length - skippedCount} />
        <Figure label="Skipped" value={skippedCount} />
        <Figure label="Units filled" value={filledUnitCount} />
      </Row>
    </Card>
  );
}

function buildStockSection({finishedStops, remainingStock}: KitProgress): ListSection {
  // The fills of a visit from another phone are unknown here.
  const isStockKnown = finishedStops.every(stop => stop.outcome === 'skipped' || stop.visit);
  return {
    key: 'stock',
    title: 'Left in your kit',
    isGrouped: true,
    rows: (isStockKnown ? remainingStock : []).map(({product, qty}) => ({
      key: product.id,
      render: () => (
        <ListRow
          title={product.name}
          subtitle={formatCases(qty, product.caseSize)}
          trailing={<AppText variant="figure">{formatInteger(qty)}</AppText>}
        />
      ),
    })),
  };
}

interface RouteReportProps {
  kits: readonly Kit[];
  /** Shown between the totals and the stops. */
  leadingSections?: readonly ListSection[];
  footer?: ReactElement;
}

/** The result of finished kits: totals, each stop, and the stock to take back. */
export function RouteReport({kits, leadingSections = [], footer}: RouteReportProps): ReactElement {
  const dispatch = useAppDispatch();
  const progress = useAppSelector(state => selectKitProgress(state, kits));
  return (
    <SectionedList
      header={<TotalsCard progress={progress} />}
      sections={[
        ...leadingSections,
        buildFinishedSection('Stops', progress.finishedStops),
        buildStockSection(progress),
      ]}
      footer={footer}
      emptyState={<Notice tone="neutral" message="Every stop was taken off the route." />}
      onRefresh={() => dispatch(syncNow())}
    />
  );
}

const styles = StyleSheet.create({
  headline: {alignItems: 'center', paddingVertical: spacing.sm},
});
