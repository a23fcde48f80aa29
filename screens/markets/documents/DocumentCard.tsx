import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/display/Banner';
import { Card } from '../../../components/display/Card';
import { ThemedText } from '../../../components/display/ThemedText';
import { useIsCompact } from '../../../hooks/useIsCompact';

export interface DocumentCardState {
  title: string;
  isBusy: boolean;
  isDisabled: boolean;
  errorMessage: string | null;
  onShare: () => void;
}

interface DocumentCardProps extends DocumentCardState {
  description: string;
  detail: string;
  miniature: ReactNode;
}

export function DocumentCard(props: DocumentCardProps): ReactNode {
  const { title, isBusy, errorMessage } = props;
  const isCompact = useIsCompact();
  return (
    <Card className="gap-4 p-4">
      <View className={isCompact ? 'gap-3' : 'flex-row items-center gap-4'}>
        <View aria-hidden className="items-center rounded-input bg-surfaceMuted p-3">
          {props.miniature}
        </View>
        <View className="shrink gap-1.5">
          <ThemedText variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
            {title}
          </ThemedText>
          <ThemedText variant="caption" color="textMuted">
            {props.description}
          </ThemedText>
          <ThemedText variant="captionStrong">{props.detail}</ThemedText>
        </View>
      </View>
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <Button
        label={isBusy ? 'Making the PDF…' : `Share ${title.toLowerCase()}`}
        icon={Share}
        isBusy={isBusy}
        isDisabled={props.isDisabled}
        onPress={props.onShare}
      />
    </Card>
  );
}
