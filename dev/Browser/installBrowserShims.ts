import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const PHONE_STYLES = `
  * { scrollbar-width: none; -webkit-tap-highlight-color: transparent; }
  body { user-select: none; }
  input:focus, textarea:focus { outline: none; }
`;

/** Makes the Escape key act as Android's back button for dialogs. */
function installBackHandler(): void {
  let listeners: BackListener[] = [];
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  };
  window.addEventListener('keydown', (event) => {
    if (event.key === 'Escape') {
      listeners.some((listener) =>
        listener({ type: 'hardwareBackPress', timeStamp: event.timeStamp }),
      );
    }
  });
}

function getFocusedInput(): Element | null {
  const input = document.querySelector('input:focus, textarea:focus');
  // An `autoFocus` input has focus before react-native-web attaches its native methods.
  return input && 'measureLayout' in input ? input : null;
}

/** Supplies the React Native behaviour that the app relies on and react-native-web lacks. */
export function installBrowserShims(): void {
  installBackHandler();
  // Hides the inactive tab, as on a phone.
  enableScreens();
  Object.assign(TextInput.State, { currentlyFocusedInput: getFocusedInput });
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PHONE_STYLES }),
  );
}
