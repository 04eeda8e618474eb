import { noop } from 'es-toolkit';
import { AccessibilityInfo, Appearance, BackHandler, TextInput } from 'react-native';

/** Adds the React Native APIs that the app uses and react-native-web lacks. */
export function polyfillReactNative(): void {
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: noop,
    isScreenReaderEnabled: async () => false,
    sendAccessibilityEvent: noop,
  });
  Object.assign(Appearance, { setColorScheme: noop });
  Object.assign(BackHandler, { addEventListener: () => ({ remove: noop }) });
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // A phone draws no focus ring around a text input.
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');
}
