import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useBackupFormatter } from '../../../components/backup/useBackupFormatter';
import { Button, type ButtonProps } from '../../../components/controls/Button';
import { Banner } from '../../../components/display/Banner';
import { Icon } from '../../../components/display/Icon';
import { BottomBar } from '../../../components/layout/BottomBar';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { EmptyView } from '../../../components/states/EmptyView';
import { getErrorMessage } from '../../../messages/getErrorMessage';
import { ServiceError } from '../../../services/errors/serviceError';
import type { RestoreProgress } from '../../../services/restore/restoreSource';
import type { RestoreResult } from '../../../services/restore/restoreStudio';
import { useThemeColors } from '../../../theme/useThemeColors';
import { describeMissingPhotos } from '../describeMissingPhotos';
import { StepProgress } from '../StepProgress';

const STEP_LABELS: Record<RestoreProgress['step'], string> = {
  extraction: 'Unpacking the backup',
  validation: 'Checking every record',
  recoveryCopy: 'Making a recovery copy',
  photos: 'Bringing back photos',
  records: 'Bringing back records',
};

export function RestoreOpeningView(): ReactNode {
  const colors = useThemeColors();
  return (
    <ScreenBody>
      <EmptyView
        illustration="crate"
        title="Looking inside"
        message="You’ll see what it holds before anything changes."
      />
      <ActivityIndicator aria-label="Opening" color={colors.primary} />
    </ScreenBody>
  );
}

export function RestoreProgressView({ progress }: { progress: RestoreProgress }): ReactNode {
  return (
    <>
      <ScreenBody>
        <EmptyView
          illustration="crate"
          title="Restoring your studio"
          message="Keep Wareboard open. With many photos this can take a few minutes."
        />
      </ScreenBody>
      <BottomBar>
        <StepProgress stepLabels={STEP_LABELS} progress={progress} />
      </BottomBar>
    </>
  );
}

interface RestoreResultViewProps {
  result: RestoreResult;
  onDone: () => void;
}

export function RestoreResultView({ result, onDone }: RestoreResultViewProps): ReactNode {
  const { counts, missingPhotoCount } = result;
  const { formatCount } = useBackupFormatter();
  const describeCount = (noun: string, count: number): string =>
    `${formatCount(count)} ${pluralize(noun, count)}`;
  const pieces = describeCount('piece', counts.pieces);
  const photos = describeCount('photo', counts.photoFiles - missingPhotoCount);
  const recipes = describeCount('recipe', counts.glazeRecipes);
  const sales = describeCount('sale', counts.sales);

  return (
    <>
      <ScreenBody>
        <EmptyView
          illustration="pots"
          title="Your studio is restored"
          message={`It has ${pieces}, ${photos}, ${recipes} and ${sales}.`}
        />
        {missingPhotoCount > 0 && (
          <Banner
            tone="warning"
            title={describeMissingPhotos(missingPhotoCount)}
            message="Every record is back, with a placeholder for a missing picture."
          />
        )}
        <Banner
          tone="success"
          icon={ShieldCheck}
          message="What was on this phone before is kept in Settings, under Recovery copies."
        />
      </ScreenBody>
      <BottomBar>
        <Button label="Open my studio" onPress={onDone} />
      </BottomBar>
    </>
  );
}

interface RestoreFailureViewProps {
  error: unknown;
  button: ButtonProps;
}

export function RestoreFailureView({ error, button }: RestoreFailureViewProps): ReactNode {
  const isRefusal = error instanceof ServiceError;
  return (
    <>
      <ScreenBody>
        <View role="alert" className="items-center pt-10">
          <View className="-mb-3 h-24 w-24 items-center justify-center rounded-full bg-dangerSubtle">
            <Icon icon={FileX} color="danger" size={40} />
          </View>
          <EmptyView
            title={isRefusal ? "This backup can't be read" : 'The restore didn’t finish'}
            message={getErrorMessage(
              error,
              'Check that your phone has free space, then try again.',
            )}
          />
        </View>
        <Banner icon={ShieldCheck} message="Your studio is exactly as it was." />
      </ScreenBody>
      <BottomBar>
        <Button {...button} />
      </BottomBar>
    </>
  );
}
