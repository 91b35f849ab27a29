export { HallOfShameScreen as default } from '@/components/game/hall-of-shame-screen';
