// A browser shrinks the page for its keyboard, so nothing needs to move.
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';
