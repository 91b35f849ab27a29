export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';
export { RootLayout as default } from '@/components/shell/root-layout';

// A screen opened from a link or a notification has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
