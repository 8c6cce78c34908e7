import {buildProduct} from '../../dev/testing/records';
import {findProductByBarcode} from './barcodes';

const products = [
  buildProduct({name: 'Loose nuts'}),
  buildProduct({name: 'Old cola', barcode: '049000028904', archived: true}),
  buildProduct({name: 'Cola', barcode: '049000028904'}),
];

test.each(['049000028904', '0049000028904', '00049000028904'])(
  '%s finds the active product with that GTIN',
  barcode => {
    expect(findProductByBarcode(products, barcode)?.name).toBe('Cola');
  },
);

test('a code with another leading digit finds nothing', () => {
  expect(findProductByBarcode(products, '1049000028904')).toBeUndefined();
});
