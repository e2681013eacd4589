export { CarNavigation as default } from '@/components/car/CarNavigation';
