export { TrafficScreen as default } from '@/components/traffic/traffic-screen';
