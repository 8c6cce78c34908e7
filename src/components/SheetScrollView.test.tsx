import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView, TextInput} from 'react-native';

import {SheetScrollView} from './SheetScrollView';

/** Returns the scroll commands after the keyboard has left 200 points of the sheet. */
async function openKeyboard(fieldTop: number) {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  await render(
    <SheetScrollView contentStyle={null}>
      <TextInput aria-label="Price" />
    </SheetScrollView>,
  );
  const field = screen.getByLabelText('Price');
  const measureLayout = (_content: unknown, onMeasure: (...frame: number[]) => void) =>
    onMeasure(0, fieldTop, 300, 52);

  await fireEvent(field, 'focus', {target: {measureLayout}});
  await fireEvent(screen.root!, 'layout', {nativeEvent: {layout: {height: 200}}});
  return scrollTo.mock.calls;
}

test('a focused field that the keyboard would hide scrolls into view', async () => {
  expect(await openKeyboard(400)).toEqual([[{y: 276, animated: false}]]);
});

test('a focused field that stays visible does not scroll', async () => {
  expect(await openKeyboard(100)).toEqual([]);
});
