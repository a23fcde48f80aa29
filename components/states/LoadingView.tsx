import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** A load that ends sooner shows no skeleton, so a fast screen does not flash. */
const SKELETON_DELAY_MS = 200;
const PLACEHOLDER_KEYS = [1, 2, 3, 4];

export type SkeletonShape = 'rows' | 'grid';

export function LoadingView({ shape = 'rows' }: { shape?: SkeletonShape }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      role="progressbar"
      aria-label="Loading"
      accessible
      className="flex-1 overflow-hidden px-5 pt-1"
    >
      {isVisible && (
        <View className="flex-row flex-wrap justify-between gap-y-3">
          {PLACEHOLDER_KEYS.map(key =>
            shape === 'grid' ? (
              <View key={key} className="w-[48%] max-w-[186px] gap-2">
                <View className="aspect-[9/10] rounded-card bg-surfaceMuted" />
                <View className="h-3.5 w-2/3 rounded-full bg-surfaceMuted" />
              </View>
            ) : (
              <View
                key={key}
                className="w-full flex-row items-center gap-3 rounded-card bg-surface p-4"
              >
                <View className="h-11 w-11 rounded-xl bg-surfaceMuted" />
                <View className="flex-1 gap-2">
                  <View className="h-3.5 w-3/5 rounded-full bg-surfaceMuted" />
                  <View className="h-3 w-2/5 rounded-full bg-surfaceMuted" />
                </View>
              </View>
            ),
          )}
        </View>
      )}
    </View>
  );
}
