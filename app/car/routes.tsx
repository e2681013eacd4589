export { CarRecentRoutes as default } from '@/components/car/CarDestinations';
