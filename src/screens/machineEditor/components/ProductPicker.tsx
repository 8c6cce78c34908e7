import {type ComponentProps, type ReactElement, useState} from 'react';

import {ProductSheet} from '../../../components/catalog/ProductSheet';
import {ScanButton} from '../../../components/catalog/ScanButton';
import {Notice} from '../../../components/Notice';
import {SearchField} from '../../../components/SearchField';
import {findProductByBarcode} from '../../../domain/barcodes';
import {rankProducts, type SlotDraft} from '../../../domain/slotDrafts';
import {selectProducts} from '../../../features/snapshot/snapshotSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import {matchesSearch} from '../../../utils/search';
import {ProductChips} from './ProductChips';

type NewProduct = Pick<ComponentProps<typeof ProductSheet>, 'initialName' | 'initialBarcode'>;

interface ProductPickerProps {
  slots: readonly SlotDraft[];
  slot: SlotDraft;
  /** Null leaves the slot without a product. */
  onPick: (productId: string | null) => void;
}

/** Picks the product of `slot` by tap, search or barcode, or creates it. */
export function ProductPicker({slots, slot, onPick}: ProductPickerProps): ReactElement {
  const products = useAppSelector(selectProducts);
  const [searchText, setSearchText] = useState('');
  const [unknownScan, setUnknownScan] = useState<{barcode: string; slotCode: string} | null>(null);
  const [newProduct, setNewProduct] = useState<NewProduct | null>(null);
  const matches = products.filter(
    ({name, archived}) => !archived && matchesSearch(name, searchText),
  );

  function pickProduct(productId: string | null): void {
    setSearchText('');
    setUnknownScan(null);
    onPick(productId);
  }

  function handleScan(barcode: string): void {
    const product = findProductByBarcode(products, barcode);
    if (product) {
      pickProduct(product.id);
    } else {
      setUnknownScan({barcode, slotCode: slot.code});
    }
  }

  return (
    <>
      <SearchField
        label="Search products"
        value={searchText}
        onChangeText={setSearchText}
        accessory={<ScanButton onScan={handleScan} />}
      />
      {unknownScan?.slotCode === slot.code && (
        <Notice
          tone="warning"
          message={`No product has the barcode ${unknownScan.barcode}.`}
          action={{
            label: 'Add product',
            onPress: () => setNewProduct({initialBarcode: unknownScan.barcode}),
          }}
        />
      )}
      <ProductChips
        slot={slot}
        products={rankProducts(matches, slots, slot)}
        onPick={pickProduct}
        onCreate={() => setNewProduct({initialName: searchText.trim()})}
      />
      {newProduct && (
        <ProductSheet
          {...newProduct}
          onSaved={({id}) => pickProduct(id)}
          onClose={() => setNewProduct(null)}
        />
      )}
    </>
  );
}
