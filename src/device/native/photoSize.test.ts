import {getPhotoSize} from './photoSize';

test('a portrait photo is scaled to a height of 1600 px', () => {
  expect(getPhotoSize({width: 3024, height: 4032})).toEqual({width: 1200, height: 1600});
});

test('a landscape photo is scaled to a width of 1600 px', () => {
  expect(getPhotoSize({width: 3840, height: 2160})).toEqual({width: 1600, height: 900});
});

test('a small photo is not scaled up', () => {
  expect(getPhotoSize({width: 480, height: 640})).toEqual({width: 480, height: 640});
});
