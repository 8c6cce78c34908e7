import {expandUpcE} from './upcE';

test.each([
  ['04963406', '049000006346'],
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('UPC-E %s expands to UPC-A %s', (upcE, expected) => {
  expect(expandUpcE(upcE)).toBe(expected);
});
