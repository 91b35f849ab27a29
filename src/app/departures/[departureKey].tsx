export { DepartureScreen as default } from '@/components/departures/departure-screen';
