import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { Banner } from '../../components/display/Banner';
import { describeConeWarning } from '../../components/firings/describeConeWarning';
import type { ConeWarning } from '../../services/firings/coneWarnings';

export function ConeWarningBanner({ warnings }: { warnings: ConeWarning[] }): ReactNode {
  if (warnings.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={Thermometer}
      title="Check the cone"
      message={warnings.map(describeConeWarning).join('\n')}
    />
  );
}
