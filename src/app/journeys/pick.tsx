export { PickEndpointScreen as default } from '@/components/journeys/pick-endpoint-screen';
