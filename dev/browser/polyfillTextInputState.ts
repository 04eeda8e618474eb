import { TextInput } from 'react-native';

/** A sheet's text input calls currentlyFocusedInput on blur; react-native-web lacks that name. */
export function polyfillTextInputState(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
