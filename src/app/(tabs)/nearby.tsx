export { NearbyScreen as default } from '@/components/departures/nearby-screen';
