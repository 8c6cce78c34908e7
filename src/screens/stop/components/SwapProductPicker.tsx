import {type ReactElement, useState} from 'react';

import {AppText} from '../../../components/AppText';
import {ScanButton} from '../../../components/catalog/ScanButton';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {List} from '../../../components/List';
import {ListRow} from '../../../components/ListRow';
import {SearchField} from '../../../components/SearchField';
import {Column} from '../../../components/Stack';
import {findProductByBarcode} from '../../../domain/barcodes';
import type {VisitDraft} from '../../../domain/visitDraft';
import {getOriginalProductId} from '../../../domain/visitDraftEdits';
import {getSwapOptions, type SwapOption} from '../../../domain/visitDraftSwapOptions';
import {selectProducts} from '../../../features/snapshot/snapshotSelectors';
import {useMembership} from '../../../hooks/useMembership';
import {useAppSelector} from '../../../hooks/useStore';
import type {Slot} from '../../../services/generatedApi';
import {formatInteger, formatMoney} from '../../../utils/formatNumbers';

interface SwapProductPickerProps {
  draft: VisitDraft;
  slot: Slot;
  onSelect: (productId: string) => void;
}

function describeOption({product, isPlanned, kitUnits}: SwapOption, currency: string): string {
  return [
    formatMoney(product.price, currency),
    isPlanned && 'planned swap',
    kitUnits > 0 && `${formatInteger(kitUnits)} in your kit`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Finds a product by name or barcode in the catalog on the phone, so it works offline. */
export function SwapProductPicker({draft, slot, onSelect}: SwapProductPickerProps): ReactElement {
  const {currency} = useMembership().organization;
  const products = useAppSelector(selectProducts);
  const [search, setSearch] = useState('');
  const [scanError, setScanError] = useState<string | null>(null);

  function changeSearch(text: string): void {
    setSearch(text);
    setScanError(null);
  }

  function handleScan(barcode: string): void {
    const product = findProductByBarcode(products, barcode);
    if (!product) {
      setScanError(`No product has the barcode ${barcode}. Search by name instead.`);
    } else if (product.id === getOriginalProductId(slot, draft.linesBySlotId[slot.id])) {
      setScanError(`${slot.code} already holds ${product.name}.`);
    } else {
      onSelect(product.id);
    }
  }

  return (
    <>
      <SearchField
        label="Search products"
        value={search}
        onChangeText={changeSearch}
        accessory={<ScanButton onScan={handleScan} />}
      />
      <ErrorNotice message={scanError} />
      <Column isFlexible>
        <List
          isFlush
          items={getSwapOptions(draft, slot, products, search)}
          getKey={option => option.product.id}
          renderItem={option => (
            <ListRow
              title={option.product.name}
              subtitle={describeOption(option, currency)}
              onPress={() => onSelect(option.product.id)}
            />
          )}
          emptyState={
            <AppText color="textMuted" align="center">
              No other product found. A manager can add one in Setup.
            </AppText>
          }
        />
      </Column>
    </>
  );
}
