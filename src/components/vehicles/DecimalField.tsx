import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { Text, TextField } from '@/components/ui';

interface DecimalFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  unit: string;
  hint?: string;
  className?: string;
}

export function DecimalField<Input extends FieldValues, Output>({
  control,
  name,
  unit,
  ...props
}: DecimalFieldProps<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      inputMode="decimal"
      maxLength={8}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      trailing={<Text color="secondary">{unit}</Text>}
      {...props}
    />
  );
}
