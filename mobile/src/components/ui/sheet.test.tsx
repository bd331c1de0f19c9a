import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderComponent } from '@/test-support/render-component';

import { Sheet } from './sheet';
import { Text } from './text';

function buildScreen(isSheetVisible: boolean, onClose = jest.fn()) {
  return (
    <>
      <Text>Products</Text>
      <Sheet title="Filters" isVisible={isSheetVisible} onClose={onClose}>
        {null}
      </Sheet>
    </>
  );
}

it('exposes only its own content to screen readers while open', () => {
  renderComponent(buildScreen(true));

  expect(screen.getByText('Filters')).toBeOnTheScreen();
  expect(screen.queryByText('Products')).toBeNull();
});

it('exposes the screen to screen readers again after closing', () => {
  renderComponent(buildScreen(true));
  screen.rerender(buildScreen(false));

  expect(screen.getByText('Products')).toBeOnTheScreen();
});

it('consumes the Android back press and closes', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderComponent(buildScreen(false, onClose));
  screen.rerender(buildScreen(true, onClose));
  const handleBackPress = addEventListener.mock.lastCall?.[1];

  const isConsumed = handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(isConsumed).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
