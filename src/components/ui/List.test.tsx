import { render, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Stack } from './Layout';
import { ListRow } from './List';
import { Text } from './Text';

test.each([
  [1, ['Finish']],
  [2, ['Finish', '11:26']],
])('at font scale %i the title’s column holds %j', (fontScale, expected) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<ListRow title="Finish" figures={<Text>11:26</Text>} />);
  const [titleColumn] = screen.UNSAFE_getAllByType(Stack);
  const texts = within(titleColumn).getAllByText(/./);
  expect(texts.map(({ props }) => props.children)).toEqual(expected);
});
