export { CarLayout as default } from '@/components/car/CarLayout';
