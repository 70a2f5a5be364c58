import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { SegmentedControl } from '@/src/components/ui/segmented-control';
import { Toggle } from '@/src/components/ui/toggle';
import type { Option } from '@/src/types/display';

export function ToggleField({ name, label }: { name: string; label: string }): ReactNode {
  const { value, onChange } = useController({ name }).field;
  return <Toggle label={label} value={value} onChange={onChange} />;
}

interface SegmentedFieldProps {
  name: string;
  options: Option[];
  onChange?(): void;
}

export function SegmentedField({ name, options, onChange }: SegmentedFieldProps): ReactNode {
  const { value, onChange: setValue } = useController({ name, rules: { onChange } }).field;
  return <SegmentedControl options={options} value={value} onChange={setValue} />;
}
