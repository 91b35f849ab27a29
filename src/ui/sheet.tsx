import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from './backdrop';
import { Footer } from './footer';
import { HeaderTitle, type HeaderTitleProps } from './header-title';
import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { TextField, type TextFieldProps } from './text-field';
import { colors, durationsMs, radii, spacing } from './tokens';

const MAX_HEIGHT_RATIO = 0.9;
// Without a direction, the sheet's pan gesture cancels a horizontal scroll view on Android.
const PAN_THRESHOLD_RANGE: [number, number] = [-8, 8];
const ANIMATION_CONFIG = { duration: durationsMs.normal };

// BottomSheet takes its handle and footer as component types. Passing their content through a
// context keeps those types stable, so they are not remounted on each render.
const SlotContext = createContext<{ header?: ReactNode; footer?: ReactNode }>({});

function SheetHandle(): ReactElement {
  return <>{use(SlotContext).header}</>;
}

function SheetFooter({ animatedFooterPosition }: BottomSheetFooterProps): ReactElement {
  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      {use(SlotContext).footer}
    </BottomSheetFooter>
  );
}

// The library's default background announces itself in English as an adjustable control.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function AndroidBackListener({ onBack }: { onBack: () => void }): null {
  useFocusEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => {
      subscription.remove();
    };
  });
  return null;
}

interface SheetProps extends HeaderTitleProps {
  title: string;
  closeLabel: string;
  children: ReactNode;
  footer?: ReactNode;
  isPadded?: boolean;
  /** Called once the sheet has left the screen. */
  onClose?: () => void;
  /** When set, the sheet does not close by itself: the caller confirms, then leaves the route. */
  onCloseRequest?: () => void;
}

export function Sheet({
  closeLabel,
  children,
  footer,
  isPadded = true,
  onClose = navigateBack,
  onCloseRequest,
  ...titleProps
}: SheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const hasFooter = Boolean(footer);

  function requestClose(): void {
    Keyboard.dismiss();
    if (onCloseRequest) {
      onCloseRequest();
    } else {
      sheetRef.current?.close();
    }
  }

  const slots = {
    header: (
      <View style={styles.header}>
        <View style={styles.grabber} />
        <View style={styles.titleRow}>
          <HeaderTitle {...titleProps} />
          <IconButton
            icon="close"
            label={closeLabel}
            color={colors.textSecondary}
            onPress={requestClose}
          />
        </View>
      </View>
    ),
    footer: hasFooter && (
      <View
        onLayout={(event) => {
          setFooterHeight(event.nativeEvent.layout.height);
        }}
      >
        <Footer backgroundColor={colors.surface}>{footer}</Footer>
      </View>
    ),
  };

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={titleProps.title}
      onAccessibilityEscape={requestClose}
      style={styles.container}
    >
      {Platform.OS === 'android' && <AndroidBackListener onBack={requestClose} />}
      <Backdrop onPress={requestClose} />
      <SlotContext value={slots}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          topInset={insets.top}
          maxDynamicContentSize={Math.min(
            windowHeight * MAX_HEIGHT_RATIO,
            windowHeight - insets.top,
          )}
          enablePanDownToClose={onCloseRequest === undefined}
          activeOffsetY={PAN_THRESHOLD_RANGE}
          failOffsetX={PAN_THRESHOLD_RANGE}
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          footerComponent={SheetFooter}
          onClose={onClose}
        >
          {/* With the default passive effect, the library reads the ref after React has cleared it. */}
          <BottomSheetScrollView focusHook={useLayoutEffect} keyboardShouldPersistTaps="handled">
            <View
              style={[
                isPadded && styles.padded,
                { paddingBottom: spacing.lg + (hasFooter ? footerHeight : insets.bottom) },
              ]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SlotContext>
    </View>
  );
}

/** A text field that lifts its sheet above the keyboard. */
export function SheetTextField(props: TextFieldProps): ReactElement {
  return <TextField {...props} inputComponent={BottomSheetTextInput} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  background: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  header: { paddingVertical: spacing.sm },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  padded: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.xl },
});
