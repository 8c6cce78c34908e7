import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {formatMoneyInput} from '../../domain/money';
import {createOptionalMoneySchema} from '../../domain/moneySchema';
import {useMembership} from '../../hooks/useMembership';
import {useToast} from '../../hooks/useToast';
import {setFormErrors} from '../../services/errorMessages';
import {
  type Machine,
  useGetMachinePricesQuery,
  useSetMachinePricesMutation,
} from '../../services/generatedApi';
import {EmptyState} from '../EmptyState';
import {FormSheet} from '../FormSheet';
import {Notice} from '../Notice';
import {QueryContent} from '../QueryContent';
import {MachinePriceField} from './MachinePriceField';

interface MachinePricesSheetProps {
  machine: Pick<Machine, 'id' | 'name'>;
  onClose: () => void;
}

/** Edits the prices that differ from the products' own in one machine. */
export function MachinePricesSheet({machine, onClose}: MachinePricesSheetProps): ReactElement {
  const {currency} = useMembership().organization;
  const showToast = useToast();
  const query = useGetMachinePricesQuery({id: machine.id});
  const [setMachinePrices] = useSetMachinePricesMutation();
  const storedPrices = query.currentData?.prices ?? [];
  const form = useForm({
    resolver: zodResolver(z.record(z.string(), createOptionalMoneySchema(currency))),
    values: Object.fromEntries(
      storedPrices.map(({productId, price}) => [productId, formatMoneyInput(price, currency)]),
    ),
    resetOptions: {keepDirtyValues: true},
  });
  const {dirtyFields, errors, isDirty, isSubmitting} = form.formState;

  const submitForm = form.handleSubmit(async pricesByProductId => {
    const prices = Object.entries(pricesByProductId)
      .filter(([productId]) => dirtyFields[productId])
      .map(([productId, price]) => ({productId, price}));
    try {
      await setMachinePrices({id: machine.id, machinePricesInputRequest: {prices}}).unwrap();
      showToast({message: 'Prices saved'});
      onClose();
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <FormSheet
      title="Prices"
      subtitle={machine.name}
      isDirty={isDirty}
      error={errors.root?.message}
      submit={{
        label: 'Save prices',
        isLoading: isSubmitting,
        isDisabled: storedPrices.length === 0,
        onPress: submitForm,
      }}
      onClose={onClose}>
      <Notice
        tone="accent"
        message="Leave a price blank to charge the usual one. Past sales keep their price."
      />
      <QueryContent query={query}>
        {({prices}) =>
          prices.length === 0 ? (
            <EmptyState
              icon="pricetags-outline"
              title="No products to price"
              message="Edit this machine and give its slots products first."
            />
          ) : (
            prices.map(price => (
              <MachinePriceField key={price.productId} control={form.control} price={price} />
            ))
          )
        }
      </QueryContent>
    </FormSheet>
  );
}
