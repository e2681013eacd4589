import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from '../renderApp';

export const TRIP_STOPS = [
  { label: 'Konstanz', lat: 47.66, lng: 9.17 },
  { label: 'Hagnau', lat: 47.67, lng: 9.32 },
  { label: 'Lindau', lat: 47.55, lng: 9.69 },
];

export async function typeSearchText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(200);
  await advanceTime(10);
}
