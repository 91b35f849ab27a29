export { PickStopScreen as default } from '@/components/departures/pick-stop-screen';
