/** In a browser the library hears of no keyboard, yet would set up its animations on every screen. */
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';
