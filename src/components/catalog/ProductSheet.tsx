import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useForm} from 'react-hook-form';

import {useClientId} from '../../hooks/useClientId';
import {useMembership} from '../../hooks/useMembership';
import {setFormErrors} from '../../services/errorMessages';
import {
  type Product,
  type ProductInputRequest,
  useCreateProductMutation,
  useUpdateProductMutation,
} from '../../services/generatedApi';
import {FormSheet} from '../FormSheet';
import {Notice} from '../Notice';
import {ArchiveButton} from '../setup/ArchiveButton';
import {TextButton} from '../TextButton';
import {ProductFields} from './ProductFields';
import {createProductSchema, getProductFormValues, PRODUCT_ERROR_MESSAGES} from './productForm';

interface ProductSheetProps {
  /** The product to edit. Without it, the sheet creates one. */
  product?: Product;
  initialName?: string;
  initialBarcode?: string;
  /** Offers "Save and add another", which keeps the sheet open. */
  canAddAnother?: boolean;
  /** Called before `onClose`. */
  onSaved?: (product: Product) => void;
  onToggleArchived?: (product: Product) => void;
  onClose: () => void;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function ProductSheet({
  product,
  initialName,
  initialBarcode,
  canAddAnother,
  onSaved,
  onToggleArchived,
  onClose,
  children,
}: ProductSheetProps): ReactElement {
  const {currency} = useMembership().organization;
  const {clientId, renewClientId} = useClientId();
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const [addedName, setAddedName] = useState<string>();
  const form = useForm({
    resolver: zodResolver(createProductSchema(currency)),
    defaultValues: getProductFormValues(
      product ?? {name: initialName, barcode: initialBarcode},
      currency,
    ),
  });
  const {dirtyFields, errors, isDirty, isSubmitting} = form.formState;

  function saveProduct(input: ProductInputRequest): Promise<Product> {
    if (!product) {
      return createProduct({productInputRequest: {id: clientId, ...input}}).unwrap();
    }
    // Sending only the edited fields keeps what another manager changed meanwhile.
    const changes = Object.fromEntries(
      Object.entries(input).filter(([name]) => name in dirtyFields),
    );
    return updateProduct({id: product.id, patchedProductUpdateRequest: changes}).unwrap();
  }

  function createSubmitHandler(onSuccess: (savedProduct: Product) => void): () => void {
    return form.handleSubmit(input =>
      saveProduct(input).then(onSuccess, error =>
        setFormErrors(form, error, PRODUCT_ERROR_MESSAGES),
      ),
    );
  }

  const saveAndClose = createSubmitHandler(savedProduct => {
    onSaved?.(savedProduct);
    onClose();
  });
  const saveAndReset = createSubmitHandler(savedProduct => {
    setAddedName(savedProduct.name);
    renewClientId();
    form.setFocus('name');
    form.reset(getProductFormValues({}, currency));
  });

  return (
    <FormSheet
      title={product ? 'Edit product' : 'New product'}
      isDirty={isDirty}
      error={errors.root?.message}
      submit={{label: 'Save product', isLoading: isSubmitting, onPress: saveAndClose}}
      onClose={onClose}>
      {addedName !== undefined && <Notice tone="success" message={`${addedName} added`} />}
      <ProductFields form={form} />
      {canAddAnother && (
        <TextButton
          label="Save and add another"
          icon="add"
          isDisabled={isSubmitting}
          onPress={saveAndReset}
        />
      )}
      {children}
      {product && onToggleArchived && (
        <ArchiveButton
          noun="product"
          isArchived={product.archived}
          isDisabled={isDirty}
          onPress={() => onToggleArchived(product)}
        />
      )}
    </FormSheet>
  );
}
