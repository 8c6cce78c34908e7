import {type ReactElement, useState} from 'react';

import {PRODUCT_ERROR_MESSAGES} from '../../../components/catalog/productForm';
import {ProductSheet} from '../../../components/catalog/ProductSheet';
import {ScanButton} from '../../../components/catalog/ScanButton';
import {SetupList} from '../../../components/setup/SetupList';
import {findProductByBarcode} from '../../../domain/barcodes';
import {selectProducts} from '../../../features/snapshot/snapshotSelectors';
import {useArchiveWithUndo} from '../../../hooks/useArchiveWithUndo';
import {useAppSelector} from '../../../hooks/useStore';
import {useToast} from '../../../hooks/useToast';
import {useAppNavigation} from '../../../navigation/rootStack';
import {api, type Product, useUpdateProductMutation} from '../../../services/generatedApi';
import {PriceOverrides} from './PriceOverrides';
import {ProductRow} from './ProductRow';

export function ProductsTab(): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const products = useAppSelector(selectProducts);
  const [editor, setEditor] = useState<{product?: Product; barcode?: string} | null>(null);
  const [updateProduct] = useUpdateProductMutation();
  const toggleArchived = useArchiveWithUndo(
    (id, archived) => updateProduct({id, patchedProductUpdateRequest: {archived}}).unwrap(),
    PRODUCT_ERROR_MESSAGES,
  );

  return (
    <>
      <SetupList
        endpoint={api.endpoints.listProducts}
        getArgs={filter => filter}
        noun="product"
        icon="fast-food-outline"
        emptyMessage={'Add what you sell, with its price.\nYou can scan the barcode.'}
        searchAccessory={
          <ScanButton
            onScan={barcode =>
              setEditor({barcode, product: findProductByBarcode(products, barcode)})
            }
          />
        }
        onAdd={() => setEditor({})}
        onImport={() => navigation.navigate('Import', {kind: 'products'})}
        getKey={product => product.id}
        renderItem={product => (
          <ProductRow
            product={product}
            onPress={() => setEditor({product})}
            onToggleArchived={() => toggleArchived(product)}
          />
        )}
      />
      {editor && (
        <ProductSheet
          product={editor.product}
          initialBarcode={editor.barcode}
          canAddAnother={!editor.product}
          onSaved={() => showToast({message: 'Product saved'})}
          onToggleArchived={product => {
            setEditor(null);
            toggleArchived(product);
          }}
          onClose={() => setEditor(null)}>
          {editor.product && <PriceOverrides productId={editor.product.id} />}
        </ProductSheet>
      )}
    </>
  );
}
