export { Nearby as default } from '@/components/places/Nearby';
