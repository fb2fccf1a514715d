import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

const KeyboardHeightContext = createContext(0);

/** Returns the height at which the keyboard's current animation ends; 0 for a hidden keyboard. */
export function useKeyboardHeight(): number {
  return useContext(KeyboardHeightContext);
}

interface KeyboardHeightProviderProps {
  children: ReactNode;
}

/** The library's `useKeyboardState` keeps the full height until the keyboard has finished hiding. */
export function KeyboardHeightProvider({ children }: KeyboardHeightProviderProps): ReactElement {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', (event) => setHeight(event.height)),
      KeyboardEvents.addListener('keyboardWillHide', () => setHeight(0)),
      // Android sends only these two for a change without an animation.
      KeyboardEvents.addListener('keyboardDidShow', (event) => setHeight(event.height)),
      KeyboardEvents.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return <KeyboardHeightContext value={height}>{children}</KeyboardHeightContext>;
}
