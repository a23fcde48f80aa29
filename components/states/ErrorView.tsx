import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../messages/getErrorMessage';
import { hasErrorCode } from '../../services/errors/serviceError';
import { IconTile } from '../display/IconTile';
import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

/** A failed load. */
export function ErrorView({ error, onRetry }: ErrorViewProps): ReactNode {
  const isDeleted = hasErrorCode(error, 'RECORD_NOT_FOUND');
  return (
    <View className="grow items-center px-5 pt-10">
      <View className="-mb-4">
        <IconTile icon={CircleAlert} tone={isDeleted ? 'neutral' : 'danger'} />
      </View>
      <EmptyView
        title={isDeleted ? 'No longer here' : 'This couldn’t be loaded'}
        message={getErrorMessage(error, 'Nothing has been changed.')}
        action={
          isDeleted
            ? undefined
            : { label: 'Retry', icon: RotateCw, variant: 'secondary', onPress: onRetry }
        }
      />
    </View>
  );
}
