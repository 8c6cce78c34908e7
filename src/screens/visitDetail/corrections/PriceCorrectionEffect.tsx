import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {ListSkeleton} from '../../../components/Skeleton';
import {Column} from '../../../components/Stack';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {useMembership} from '../../../hooks/useMembership';
import {useToday} from '../../../hooks/useToday';
import {getErrorMessage} from '../../../services/errorMessages';
import {
  type PriceCorrectionPreview,
  usePreviewPriceCorrectionQuery,
} from '../../../services/generatedApi';
import {formatCount, formatMoney} from '../../../utils/formatNumbers';
import {formatPeriod} from '../../../utils/formatPeriod';
import {CORRECTION_ERROR_MESSAGES} from './errorMessages';

function describeFutureSales({isCurrentPrice, isMachinePrice}: PriceCorrectionPreview): string {
  if (!isCurrentPrice) {
    return 'Today’s price stays as it is.';
  }
  return `It also becomes the ${isMachinePrice ? 'machine' : 'product'}’s price from now on.`;
}

interface PriceCorrectionEffectProps {
  visitId: string;
  slotId: string;
  price: string | undefined;
}

/** Shows which sales a price correction would change, before it is saved. */
export function PriceCorrectionEffect({
  visitId,
  slotId,
  price,
}: PriceCorrectionEffectProps): ReactElement {
  const {currency} = useMembership().organization;
  const today = useToday();
  const query = usePreviewPriceCorrectionQuery({
    id: visitId,
    slotId,
    price: useDebouncedValue(price),
  });
  const preview = query.data;

  if (query.isError) {
    return (
      <Notice
        tone="warning"
        message={getErrorMessage(query.error, CORRECTION_ERROR_MESSAGES)}
        action={{label: 'Retry', onPress: query.refetch}}
      />
    );
  }
  if (!preview) {
    return <ListSkeleton rowCount={1} />;
  }
  const revenues = new Set([preview.originalRevenue, preview.correctedRevenue]);
  const period = formatPeriod({from: preview.firstDate, to: preview.lastDate}, today);
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="label" color="textMuted">
          All sales at this price
        </AppText>
        <AppText variant="figure">
          {[...revenues].map(revenue => formatMoney(revenue, currency)).join(' → ')}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {formatCount(preview.unitsSold, 'unit')} in {formatCount(preview.visitCount, 'visit')} to{' '}
          {formatCount(preview.machineCount, 'machine')}, {period}. {describeFutureSales(preview)}
        </AppText>
      </Column>
    </Card>
  );
}
