import { Fragment, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING, type SpacingName } from '@/constants/spacing';
import { useTheme } from '@/hooks/use-theme';

import { Column, Row } from './layout';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A gray block that stands in for text or an image while it loads. */
export function Skeleton({ width = '100%', height = 14, radius = RADIUS.control }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.divider }} />;
}

/** The placeholder for a row with a circle and two lines of text. */
export function SkeletonRow({ paddingHorizontal = 'lg' }: { paddingHorizontal?: SpacingName }) {
  return (
    <Row gap="md" paddingHorizontal={paddingHorizontal} paddingVertical="md">
      <Skeleton width={44} height={44} radius={RADIUS.full} />
      <Column fill gap="sm">
        <Skeleton width="50%" />
        <Skeleton width="80%" height={12} />
      </Column>
    </Row>
  );
}

interface SkeletonGroupProps {
  children: ReactNode;
  repeatCount?: number;
  gap?: SpacingName;
}

/** Pulses its skeletons and announces them as one loading indicator. */
export function SkeletonGroup({ children, repeatCount = 1, gap = 'none' }: SkeletonGroupProps) {
  const { t } = useTranslation('ui');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: SPACING[gap] }, pulseStyle]}
    >
      {Array.from({ length: repeatCount }, (_, index) => (
        <Fragment key={index}>{children}</Fragment>
      ))}
    </Animated.View>
  );
}
