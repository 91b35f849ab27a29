export { PickFavoriteScreen as default } from '@/components/favorites/pick-favorite-screen';
