import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';

import { ListRow, PickerSheet, type PickerOption } from '@/components/ui';

interface PickerRowProps<Value> {
  icon: LucideIcon;
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A settings row that shows the chosen option and opens the others in a sheet. */
export function PickerRow<Value extends string>({
  icon,
  ...picker
}: PickerRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = picker.options.find(({ value }) => value === picker.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={picker.title}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet {...picker} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
