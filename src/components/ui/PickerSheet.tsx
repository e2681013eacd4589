import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { OptionRow } from './ListRow';
import { Section } from './Section';
import { Sheet, type SheetProps } from './Sheet';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

interface PickerSheetProps<Value> extends Pick<SheetProps, 'visible' | 'onClose' | 'title'> {
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice; the sheet closes on selection. */
export function PickerSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheet
}: PickerSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheet}>
      <Section>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheet.onClose();
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
