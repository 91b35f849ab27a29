export { StopScreen as default } from '@/components/departures/stop-screen';
