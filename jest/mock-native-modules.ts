jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  '@gorhom/bottom-sheet',
  () => jest.requireActual<{ bottomSheetMock: object }>('./bottom-sheet-mock').bottomSheetMock,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual<{ FlatList: object }>('react-native').FlatList,
}));
jest.mock('expo-router', () => {
  const { useEffect } = jest.requireActual<{ useEffect: (...args: unknown[]) => void }>('react');
  const router = {
    push: jest.fn(),
    navigate: jest.fn(),
    replace: jest.fn(),
    back: jest.fn(),
    dismiss: jest.fn(),
    dismissAll: jest.fn(),
    dismissTo: jest.fn(),
    setParams: jest.fn(),
    canGoBack: () => true,
    canDismiss: () => true,
  };
  const navigation = { addListener: () => () => undefined, setOptions: jest.fn() };
  return {
    router,
    useRouter: () => router,
    useNavigation: () => navigation,
    useLocalSearchParams: jest.fn(() => ({})),
    usePathname: () => '/',
    useIsFocused: () => true,
    useFocusEffect: (effect: unknown) => useEffect(effect, [effect]),
    Redirect: () => null,
  };
});
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({
  __esModule: true,
  default: () => null,
}));
