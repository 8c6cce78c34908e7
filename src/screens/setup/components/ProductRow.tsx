import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconTile} from '../../../components/IconTile';
import {ArchivableRow} from '../../../components/setup/ArchivableRow';
import {useMembership} from '../../../hooks/useMembership';
import type {Product} from '../../../services/generatedApi';
import {formatMoney} from '../../../utils/formatNumbers';

// On a narrower screen, the name and the price need the icon's room.
const MIN_WIDTH_FOR_ICON = 360;

function describeProduct({cost, caseSize, barcode}: Product, currency: string): string {
  const details = [
    cost && `Cost ${formatMoney(cost, currency)}`,
    caseSize && `${caseSize} per case`,
  ];
  return details.filter(Boolean).join(' · ') || (barcode ?? '');
}

interface ProductRowProps {
  product: Product;
  onPress: () => void;
  onToggleArchived: () => void;
}

export function ProductRow({product, ...handlers}: ProductRowProps): ReactElement {
  const {currency} = useMembership().organization;
  const {width, fontScale} = useWindowDimensions();
  return (
    <ArchivableRow
      itemId={product.id}
      title={product.name}
      subtitle={describeProduct(product, currency)}
      leading={
        width / fontScale >= MIN_WIDTH_FOR_ICON && (
          <IconTile
            icon={product.barcode ? 'barcode-outline' : 'fast-food-outline'}
            tone={product.archived ? 'neutral' : 'accent'}
          />
        )
      }
      trailing={<AppText variant="figure">{formatMoney(product.price, currency)}</AppText>}
      isArchived={product.archived}
      {...handlers}
    />
  );
}
