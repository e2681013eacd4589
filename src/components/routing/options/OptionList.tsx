import { useRef, type ReactNode } from 'react';
import { Pressable, ScrollView, type LayoutChangeEvent } from 'react-native';

import { Card } from '@/components/ui';
import type { RouteCalculation, RouteRequest } from '@/services/routing';

import { OptionDetails } from './OptionDetails';
import { OptionSummary } from './OptionSummary';
import { RouteNotices } from './RouteNotices';

interface OptionListProps {
  calculation: RouteCalculation;
  request: RouteRequest;
  selectedId: string;
  onSelect: (optionId: string) => void;
}

export function OptionList({
  calculation,
  request,
  selectedId,
  onSelect,
}: OptionListProps): ReactNode {
  const { options, notices, vehicle } = calculation;
  const scrollRef = useRef<ScrollView>(null);
  const revealedId = useRef(selectedId);

  /** A card's position is known only after the previous selection has collapsed. */
  function revealCard(optionId: string, { nativeEvent }: LayoutChangeEvent): void {
    if (optionId !== selectedId || optionId === revealedId.current) return;
    revealedId.current = optionId;
    // The notices above the first card stay in view with it.
    scrollRef.current?.scrollTo({ y: optionId === options[0]?.id ? 0 : nativeEvent.layout.y });
  }

  return (
    <ScrollView ref={scrollRef} className="flex-1" contentContainerClassName="gap-2 px-3 pb-3">
      <RouteNotices notices={notices} stops={request.stops} />
      {options.map((option) => {
        const isSelected = option.id === selectedId;
        return (
          <Card
            key={option.id}
            testID="route-option"
            className={`border-2 ${isSelected ? 'border-route' : 'border-transparent'}`}
            onLayout={(event) => revealCard(option.id, event)}
          >
            <Pressable
              role="radio"
              aria-checked={isSelected}
              className="px-4 py-3 active:opacity-60"
              onPress={() => onSelect(option.id)}
            >
              <OptionSummary option={option} />
            </Pressable>
            {isSelected && <OptionDetails option={option} request={request} vehicle={vehicle} />}
          </Card>
        );
      })}
    </ScrollView>
  );
}
