import {fireEvent, render, screen} from '@testing-library/react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {useToast} from '../hooks/useToast';
import {Button} from './Button';
import {ToastProvider} from './ToastProvider';

function SaveButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast({message: 'Saved'})} />;
}

test('a toast stays above the keyboard', async () => {
  jest.mocked(useKeyboardState).mockReturnValue(300);
  await render(
    <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 34, left: 0}}>
      <ToastProvider>
        <SaveButton />
      </ToastProvider>
    </SafeAreaInsetsContext>,
  );

  await fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(screen.getByText('Saved').parent?.parent).toHaveStyle({bottom: 316});
});
