import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { Text } from './Text';

it.each([
  { fontScale: 1, variant: 'body', numberOfLines: 2, expected: 2 },
  { fontScale: 0.8, variant: 'body', numberOfLines: 4, expected: 4 },
  { fontScale: 2, variant: 'body', numberOfLines: 2, expected: 4 },
  { fontScale: 2, variant: 'heading', numberOfLines: 2, expected: 3 },
  { fontScale: 2, variant: 'body', numberOfLines: 1, expected: 1 },
] as const)(
  'limits $variant text of $numberOfLines lines to $expected at font scale $fontScale',
  ({ fontScale, expected, ...props }) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
    render(<Text {...props}>Café Aalto</Text>);
    expect(screen.getByText('Café Aalto')).toHaveProp('numberOfLines', expected);
  },
);
