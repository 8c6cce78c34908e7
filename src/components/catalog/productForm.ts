import {z} from 'zod';

import {formatMoneyInput} from '../../domain/money';
import {createOptionalMoneySchema} from '../../domain/moneySchema';
import {nameSchema} from '../../domain/nameSchema';
import type {MessagesByCode} from '../../services/errorMessages';
import type {Product, ProductInputRequest} from '../../services/generatedApi';

export const PRODUCT_ERROR_MESSAGES: MessagesByCode = {
  duplicate_barcode: 'Another product already has this barcode.',
};

export type ProductFormValues = Record<'name' | 'price' | 'cost' | 'caseSize' | 'barcode', string>;

export function getProductFormValues(
  product: Partial<Product>,
  currency: string,
): ProductFormValues {
  return {
    name: product.name ?? '',
    price: formatMoneyInput(product.price, currency),
    cost: formatMoneyInput(product.cost, currency),
    caseSize: product.caseSize?.toString() ?? '',
    barcode: product.barcode ?? '',
  };
}

export function createProductSchema(
  currency: string,
): z.ZodType<ProductInputRequest, ProductFormValues> {
  return z.object({
    name: nameSchema,
    price: createOptionalMoneySchema(currency).pipe(z.string('Enter a price.')),
    cost: createOptionalMoneySchema(currency),
    caseSize: z
      .string()
      .trim()
      .regex(/^([1-9]\d{0,2})?$/, 'Enter a whole number from 1 to 999.')
      .transform(text => (text ? Number(text) : null)),
    barcode: z
      .string()
      .trim()
      .transform(text => text || null),
  });
}
