import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, View, type ViewProps } from 'react-native';

import { subscribeToKeyboard } from './use-is-keyboard-visible';

type KeyboardPaddingProps = Pick<ViewProps, 'children' | 'style' | 'testID'>;

// KeyboardAvoidingView only follows events. Android sends none when focus moves between fields, so
// a page that mounts under an open keyboard would keep its footer behind it.
function AndroidKeyboardPadding({ style, ...viewProps }: KeyboardPaddingProps): ReactElement {
  const [height, setHeight] = useState(0);
  const keyboardTop = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.metrics()?.screenY);
  const paddingBottom = keyboardTop === undefined ? 0 : Math.max(height - keyboardTop, 0);
  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    />
  );
}

/**
 * Pads the part of the view that the keyboard covers; the view must start at the top of the window.
 * Android needs it too: it draws edge to edge and does not resize the window.
 */
export function KeyboardPadding(props: KeyboardPaddingProps): ReactElement {
  if (Platform.OS === 'android') {
    return <AndroidKeyboardPadding {...props} />;
  }
  return <KeyboardAvoidingView {...props} behavior="padding" />;
}
