import { render, screen } from '@testing-library/react-native';
import { Pressable, Text, TextInput, View } from 'react-native';

import { listNativeProblems } from './nativeTree';

const BROKEN_TREES = {
  'text outside Text': <View>{0}</View>,
  'a string prop of another type': <View accessibilityHint={false} />,
  'a control without a name': <TextInput />,
  'a button without a role': <Pressable aria-label="Save" />,
  'an accessible parent that hides a control': (
    <View accessible>
      <Text>Rent</Text>
      <TextInput aria-label="Amount" />
    </View>
  ),
};

test.each(Object.entries(BROKEN_TREES))('reports %s', (problem, element) => {
  render(element);

  expect(listNativeProblems(screen.toJSON())).toEqual([expect.stringContaining(problem)]);
});
