import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Chip } from './Chip';

interface FilterChipProps {
  label: string;
  /** The name of the chosen value, or undefined while the filter is off. */
  valueLabel: string | undefined;
  onOpen: () => void;
  onClear: () => void;
}

/** Opens a picker while the filter is off, and clears the filter while it is on. */
export function FilterChip({ label, valueLabel, onOpen, onClear }: FilterChipProps): ReactNode {
  const isActive = valueLabel !== undefined;
  return (
    <Chip
      role="button"
      label={valueLabel ?? label}
      accessibilityLabel={
        isActive ? `Clear filter, ${valueLabel}` : `Filter by ${label.toLowerCase()}`
      }
      isSelected={isActive}
      trailingIcon={isActive ? X : ChevronDown}
      onPress={isActive ? onClear : onOpen}
    />
  );
}
