import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

const TONE_CLASSES = {
  primary: { checked: 'border-primary bg-primary', unchecked: 'border-borderStrong' },
  success: { checked: 'border-success bg-success', unchecked: 'border-borderStrong' },
  danger: { checked: 'border-danger bg-danger', unchecked: 'border-danger' },
};

interface CheckMarkProps {
  isChecked: boolean;
  tone?: keyof typeof TONE_CLASSES;
}

/** The circle of a checkbox or radio. The pressable around it carries the role and state. */
export function CheckMark({ isChecked, tone = 'primary' }: CheckMarkProps): ReactNode {
  return (
    <View
      className={clsx(
        'h-[26px] w-[26px] items-center justify-center rounded-full border-2',
        TONE_CLASSES[tone][isChecked ? 'checked' : 'unchecked'],
      )}
    >
      {isChecked && <Icon icon={Check} color="onPrimary" size={16} />}
    </View>
  );
}
