export { CarFeedback as default } from '@/components/car/CarFeedback';
