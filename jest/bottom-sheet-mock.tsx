import {
  useImperativeHandle,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, TextInput, View } from 'react-native';

interface BottomSheetProps {
  children: ReactNode;
  handleComponent: ComponentType;
  footerComponent: ComponentType;
  onClose: () => void;
  ref: Ref<{ close: () => void }>;
}

/** The library's own mock renders neither the handle nor the footer, and never closes. */
function BottomSheet({
  children,
  handleComponent: Handle,
  footerComponent: Footer,
  onClose,
  ref,
}: BottomSheetProps): ReactElement {
  useImperativeHandle(ref, () => ({ close: onClose }));
  return (
    <>
      <Handle />
      {children}
      <Footer />
    </>
  );
}

export const bottomSheetMock = {
  __esModule: true,
  default: BottomSheet,
  BottomSheetFooter: View,
  BottomSheetScrollView: ScrollView,
  BottomSheetTextInput: TextInput,
};
