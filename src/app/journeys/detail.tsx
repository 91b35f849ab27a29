export { JourneyDetailScreen as default } from '@/components/journeys/journey-detail-screen';
