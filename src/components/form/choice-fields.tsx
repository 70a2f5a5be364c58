import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { SegmentedControl } from '@/src/components/ui/segmented-control';
import { Toggle } from '@/src/components/ui/toggle';
import type { Option } from '@/src/types/display';

export function ToggleField({ name, label }: { name: string; label: string }): ReactNode {
  const { value, onChange } = useController({ name }).field;
  return <Toggle label={label} value={value} onChange={onChange} />;
}

export function SegmentedField({ name, options }: { name: string; options: Option[] }): ReactNode {
  const { value, onChange } = useController({ name }).field;
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
