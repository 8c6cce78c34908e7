import {buildProduct} from '../../dev/testing/records';
import {buildCodedSlot, buildDraft} from '../../dev/testing/visitDrafts';
import {getSwapOptions} from './visitDraftSwapOptions';

const slot = buildCodedSlot('A1', {productId: 'cola', plannedProductId: 'water'});
const draft = buildDraft([slot], {kitStock: {lemonade: 4}});
const products = [
  buildProduct({id: 'cola', name: 'Cola'}),
  buildProduct({id: 'tea', name: 'Iced tea', barcode: '012345678905'}),
  buildProduct({id: 'lemonade', name: 'Lemonade'}),
  buildProduct({id: 'tonic', name: 'Tonic', archived: true}),
  buildProduct({id: 'water', name: 'Water'}),
];

function getOptionIds(search: string) {
  return getSwapOptions(draft, slot, products, search).map(option => option.product.id);
}

test('lists the planned product, then the kit, then other active products', () => {
  expect(getOptionIds('')).toEqual(['water', 'lemonade', 'tea']);
});

test.each(['TEA iced', '5678905'])('the search "%s" matches by name or barcode', search => {
  expect(getOptionIds(search)).toEqual(['tea']);
});
