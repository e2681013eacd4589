import { api, readData } from '@/api/client';

import type { RoutingService } from './routing';

export const httpRouting: RoutingService = {
  async searchPlaces(text, near, signal) {
    const query = { q: text, lat: near?.lat, lng: near?.lng };
    return (await readData(api.GET('/search', { params: { query }, signal }))).items;
  },
  async reverseGeocode({ lat, lng }, signal) {
    const params = { query: { lat, lng } };
    return (await readData(api.GET('/search/reverse', { params, signal }))).item;
  },
  async findSights({ lat, lng }, signal) {
    const params = { query: { lat, lng } };
    return (await readData(api.GET('/search/sights', { params, signal }))).items;
  },
  calculateRoutes: (body, signal) => readData(api.POST('/routes/calculate', { body, signal })),
  getRouteTraffic: (body, signal) => readData(api.POST('/routes/traffic', { body, signal })),
  getCountries: (signal) => readData(api.GET('/routes/countries', { signal })),
};
