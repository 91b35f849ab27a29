import type { NativeStackNavigationOptions } from 'expo-router';

interface StackRoute {
  key: string;
  name: string;
}

const PAGE_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

// iOS cannot push a page above a modal. The default there is a card that starts below the top of
// the window, which makes the page's top inset and its keyboard padding wrong.
const PAGE_ABOVE_SHEET_OPTIONS: NativeStackNavigationOptions = {
  ...PAGE_OPTIONS,
  presentation: 'fullScreenModal',
};

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

function isSheetRoute({ name }: StackRoute): boolean {
  return name.startsWith('sheets/');
}

/** `stackRoutes` lists the open routes from bottom to top. */
export function getScreenOptions(
  route: StackRoute,
  stackRoutes: readonly StackRoute[],
): NativeStackNavigationOptions {
  if (isSheetRoute(route)) {
    return SHEET_OPTIONS;
  }
  const routeIndex = stackRoutes.findIndex(({ key }) => key === route.key);
  const isAboveSheet = stackRoutes.some(
    (other, index) => index < routeIndex && isSheetRoute(other),
  );
  return isAboveSheet ? PAGE_ABOVE_SHEET_OPTIONS : PAGE_OPTIONS;
}
