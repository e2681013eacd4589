export { CarHome as default } from '@/components/car/CarHome';
