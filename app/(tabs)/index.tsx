export { MapHome as default } from '@/components/places/MapHome';
