import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderComponent } from '@/test-support/render-component';

import { Sheet } from './sheet';

it('consumes the Android back press and closes', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  const buildSheet = (isVisible: boolean) => (
    <Sheet title="Filters" isVisible={isVisible} onClose={onClose}>
      {null}
    </Sheet>
  );
  renderComponent(buildSheet(false));
  screen.rerender(buildSheet(true));
  const handleBackPress = addEventListener.mock.lastCall?.[1];

  const isConsumed = handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(isConsumed).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
