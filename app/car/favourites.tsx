export { CarFavourites as default } from '@/components/car/CarDestinations';
