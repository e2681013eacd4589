export { CarChargers as default } from '@/components/car/CarChargers';
