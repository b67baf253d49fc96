import { remembered } from '@tajhiz/rules';
import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Makes each of a component's few variants once. A style written in a render is worked out again
 * at every render, and in a browser is set on its element property by property.
 */
export function sharedStyles<
  Choices extends (string | boolean | undefined)[],
  Style extends TextStyle,
>(build: (...choices: Choices) => Style): (...choices: Choices) => Style {
  const styleOf = remembered(
    (choices: Choices) => StyleSheet.create({ style: build(...choices) }).style,
    (choices) => choices.join(),
  );
  return (...choices) => styleOf(choices);
}
