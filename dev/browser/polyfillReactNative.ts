import { noop } from 'es-toolkit';
import { AccessibilityInfo, Appearance, BackHandler, TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

// On a phone, a text input has no focus ring and grows with its lines, a Switch keeps its
// thumbColor when it is on, an Svg has the layout defaults of a View, and Text is not selectable.
const PHONE_STYLES = `<style>
  input, textarea { outline: none }
  textarea { field-sizing: content }
  div:has(+ input[role='switch']) { background-color: white !important }
  svg { flex-shrink: 0; position: relative }
  body { user-select: none }
</style>`;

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
  // A phone detaches unfocused tabs; by default a browser keeps drawing them below the focused one.
  enableScreens();
  document.head.insertAdjacentHTML('beforeend', PHONE_STYLES);
}
