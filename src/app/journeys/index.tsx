export { JourneysScreen as default } from '@/components/journeys/journeys-screen';
