// Defined beside its store, because query hooks in api/ also use it.
export { useNow } from '@/stores/server-clock-store';
