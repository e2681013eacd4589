import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { getPendingPicker } from '@/components/search/pickPlace';
import { SearchScreen } from '@/components/search/SearchScreen';

export default function SearchRoute(): ReactNode {
  const { mode } = useLocalSearchParams<{ mode?: 'pick' }>();
  const [picker] = useState(() => (mode === 'pick' ? getPendingPicker() : null));
  return <SearchScreen picker={picker} />;
}
