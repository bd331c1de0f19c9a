import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { Text } from './text';

function setFontScale(fontScale: number) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
}

it.each([
  [0.7, 2],
  [1, 2],
  [1.3, 3],
  [2, 4],
])('at font scale %d, turns a limit of 2 lines into %d', (fontScale, expectedLineLimit) => {
  setFontScale(fontScale);

  render(<Text numberOfLines={2}>Salmon</Text>);

  expect(screen.getByText('Salmon')).toHaveProp('numberOfLines', expectedLineLimit);
});

it.each([{ adjustsFontSizeToFit: true }, { maxFontSizeMultiplier: 1.3 }])(
  'keeps the line limit of enlarged text with %o',
  (props) => {
    setFontScale(2);

    render(
      <Text numberOfLines={1} {...props}>
        Salmon
      </Text>,
    );

    expect(screen.getByText('Salmon')).toHaveProp('numberOfLines', 1);
  },
);
