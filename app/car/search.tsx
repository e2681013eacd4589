import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CarSearch } from '@/components/car/CarSearch';
import { namedAddresses } from '@/components/favourites/namedAddresses';

export default function CarSearchRoute(): ReactNode {
  const { input, saveAs } = useLocalSearchParams<{ input?: 'voice'; saveAs?: string }>();
  return (
    <CarSearch
      startsWithVoice={input === 'voice'}
      addressToSave={namedAddresses.find(({ target }) => target.targetId === saveAs)}
    />
  );
}
