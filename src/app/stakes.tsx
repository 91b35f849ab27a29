export { PastStakesScreen as default } from '@/components/game/past-stakes-screen';
