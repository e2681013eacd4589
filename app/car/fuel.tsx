export { CarFuel as default } from '@/components/car/CarFuel';
