import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {z} from 'zod';

import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import {parseMoneyInput} from '../../../domain/money';
import {createOptionalMoneySchema} from '../../../domain/moneySchema';
import {useMembership} from '../../../hooks/useMembership';
import {useToast} from '../../../hooks/useToast';
import {setFormErrors} from '../../../services/errorMessages';
import {
  useCorrectPriceMutation,
  usePreviewPriceCorrectionQuery,
  type VisitLine,
} from '../../../services/generatedApi';
import {formatMoney} from '../../../utils/formatNumbers';
import {CORRECTION_ERROR_MESSAGES} from './errorMessages';
import {PriceCorrectionEffect} from './PriceCorrectionEffect';

type PriceForm = {price: string};

function createPriceSchema(
  originalPrice: string,
  currency: string,
): z.ZodType<PriceForm, PriceForm> {
  const priceSchema = z
    .string('Enter the right price.')
    .refine(price => Number(price) !== Number(originalPrice), 'This is the price already.');
  return z.object({price: createOptionalMoneySchema(currency).pipe(priceSchema)});
}

interface PriceCorrectionSheetProps {
  visitId: string;
  line: VisitLine;
  onSaved: () => void;
  onCancel: () => void;
}

export function PriceCorrectionSheet({
  visitId,
  line,
  onSaved,
  onCancel,
}: PriceCorrectionSheetProps): ReactElement {
  const {currency} = useMembership().organization;
  const showToast = useToast();
  const [correctPrice] = useCorrectPriceMutation();
  const {data: preview} = usePreviewPriceCorrectionQuery({id: visitId, slotId: line.slotId});
  // The two differ until a pending correction has reached this visit.
  const currentPrice = preview?.originalPrice ?? line.unitPrice;
  const form = useForm({
    resolver: zodResolver(createPriceSchema(currentPrice, currency)),
    defaultValues: {price: ''},
  });
  const {errors, isDirty, isSubmitting} = form.formState;
  const priceText = useWatch({control: form.control, name: 'price'});
  const soldProductName = line.swappedFromProductName ?? line.productName;

  const submitForm = form.handleSubmit(async ({price}) => {
    try {
      await correctPrice({
        id: visitId,
        priceCorrectionInputRequest: {slotId: line.slotId, price},
      }).unwrap();
      showToast({message: `Price corrected to ${formatMoney(price, currency)}`});
      onSaved();
    } catch (error) {
      setFormErrors(form, error, CORRECTION_ERROR_MESSAGES);
    }
  });

  return (
    <FormSheet
      title="Correct the price"
      subtitle={`${soldProductName} · sold at ${formatMoney(currentPrice, currency)}`}
      isDirty={isDirty}
      error={errors.root?.message}
      submit={{label: 'Correct price', isLoading: isSubmitting, onPress: submitForm}}
      onClose={onCancel}>
      <FormTextField
        control={form.control}
        name="price"
        label="Right price"
        hint="For a typing mistake. To charge a new price from now on, edit the product in Setup."
        inputMode="decimal"
        autoFocus
      />
      <PriceCorrectionEffect
        visitId={visitId}
        slotId={line.slotId}
        price={parseMoneyInput(priceText, currency) ?? undefined}
      />
    </FormSheet>
  );
}
