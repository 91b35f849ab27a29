import { ApiError } from '@/api/api-error';
import { useErrorStrings } from '@/api/errors.i18n';

/** Returns the function that puts an error in the rider's words. */
export function useErrorMessage(): (error: unknown) => string {
  const t = useErrorStrings();
  return (error) => {
    const fallback = t('INTERNAL_ERROR');
    // A newer server can send a code that this version of the app does not know.
    return error instanceof ApiError ? t(error.code, { defaultValue: fallback }) : fallback;
  };
}
