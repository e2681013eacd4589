import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import type { Campsite } from '@/api/camping';
import type { ClubSite } from '@/api/clubSites';
import { selectLayer } from '@/store/browseStore';

import { FakeApi } from '../fakes/fakeApi';
import { advanceTime, press, renderApp } from '../renderApp';

const place = {
  lat: 47.66,
  lng: 9.17,
  distanceM: 400,
  city: 'Konstanz',
  address: 'Seeweg 3, Konstanz',
  hours: null,
  openStatus: { state: 'OPEN', nextChangeAt: null },
  phone: '+49 7531 100',
  email: 'info@example.com',
  website: 'www.example.com',
} as const;
const campsite: Campsite = {
  ...place,
  id: 'osm:n1',
  name: 'Seeblick',
  kind: 'CAMPSITE',
  rating: 4,
  facilities: ['SHOWERS', 'WIFI'],
  country: 'DE',
  pitchCount: 80,
  isFree: false,
};
const clubSite: ClubSite = {
  ...place,
  id: 'kn-1',
  name: 'Harbour office',
  kind: 'BRANCH',
  updatedAt: '2027-01-04T09:00:00Z',
};
const page = { nextCursor: null, totalCount: 1, isTotalCountCapped: false };
const detailFields = { weeklyHours: null, attributions: [] };

async function renderList(layer, overrides = {}) {
  const api = new FakeApi()
    .on('get', '/camping', () => ({ ...page, items: [{ ...campsite, ...overrides }] }))
    .on('get', '/camping/{id}', () => ({ ...campsite, ...detailFields, ...overrides }))
    .on('get', '/club-sites', () => ({ ...page, items: [{ ...clubSite, ...overrides }] }))
    .on('get', '/club-sites/{id}', () => ({ ...clubSite, ...detailFields, ...overrides }));
  selectLayer(layer);
  await renderApp({ url: '/nearby', api });
  await advanceTime(100);
  return api;
}

describe('camping', () => {
  test.each([
    [{ rating: 4 }, '4.0'],
    [{ rating: 0 }, '0.0'],
    [{ rating: null }, 'Not rated'],
    [{ name: null, kind: 'PITCH' }, 'Motorhome pitch'],
  ])('a row with %j reads "%s"', async (overrides, expectedText) => {
    await renderList('camping', overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the filter sheet sets kind, minimum rating and facilities', async () => {
    const api = await renderList('camping');
    await press('button', 'Filters');

    await press('radio', 'Pitches');
    await press('radio', '4.5+ stars');
    await press('checkbox', 'Showers');
    await press('checkbox', 'Wi-Fi');

    expect(api.getRequests('/camping').at(-1)?.query.toString()).toContain(
      'kind=PITCH&minRating=4.5&facility=SHOWERS&facility=WIFI',
    );
  });

  test('the sheet shows the facilities from the list while offline', async () => {
    const api = await renderList('camping');
    api.isOffline = true;

    await press('button', /^Seeblick/);

    expect(screen.getByText('Showers')).toBeOnTheScreen();
    expect(screen.getByText('80 pitches · Fee applies · Germany')).toBeOnTheScreen();
  });
});

describe('club sites', () => {
  test('a kind shortcut filters the list', async () => {
    const api = await renderList('clubSites');

    await press('button', 'Safety centre');

    expect(api.getRequests('/club-sites').at(-1)?.query.getAll('kind')).toEqual(['SAFETY_CENTRE']);
  });

  test.each([
    [/^Call/, 'tel:+497531100'],
    [/^E-mail/, 'mailto:info@example.com'],
    [/^Website/, 'https://www.example.com'],
  ])('the button %s opens %s', async (name, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderList('clubSites');
    await press('button', /^Harbour office/);

    await press('button', name);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('a device without a dialler offers to copy the number', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles tel:'));
    await renderList('clubSites');
    await press('button', /^Harbour office/);

    await press('button', /^Call/);

    expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  });

  test('a site without a phone number has no call button', async () => {
    await renderList('clubSites', { phone: null });

    await press('button', /^Harbour office/);

    expect(screen.getByRole('button', { name: /^E-mail/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
  });
});
