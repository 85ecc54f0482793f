import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { SummaryStage } from './SummaryStage';
import { type ActivityProps, useSpokenSteps } from './useSpokenSteps';

const STEP_DURATION_MS = 1500;
const CLIP_KEYS = Array.from(
  { length: 10 },
  (_number, index) => `number_${index + 1}`,
);

/** Fractions of the circle's diameter. */
const RATIOS = {
  fontSize: 0.42,
  lineHeight: 0.54,
  dot: 0.1,
  dotDistance: 0.39,
};

/** A ring of one dot for each number, filled up to `count`, which shows how many are left. */
function CountDots({
  count,
  diameter,
}: {
  count: number;
  diameter: number;
}): ReactNode {
  const { colors } = useTheme();
  const size = diameter * RATIOS.dot;
  const inset = (diameter - size) / 2;
  return CLIP_KEYS.map((clipKey, index) => (
    <View
      key={clipKey}
      style={[
        styles.dot,
        {
          top: inset,
          left: inset,
          width: size,
          height: size,
          backgroundColor: index < count ? colors.chart : colors.sizeLevels[1],
          transform: [
            { rotate: `${(360 * index) / CLIP_KEYS.length}deg` },
            { translateY: -diameter * RATIOS.dotDistance },
          ],
        },
      ]}
    />
  ));
}

export function CountingActivity(props: ActivityProps): ReactNode {
  const { t } = useTranslation();
  const number = useSpokenSteps(CLIP_KEYS, STEP_DURATION_MS, props) + 1;
  return (
    <SummaryStage
      title={t('feelings.startActivity.counting')}
      renderContent={diameter => (
        <>
          <CountDots count={number} diameter={diameter} />
          <AppText
            accessibilityLiveRegion="polite"
            variant="hero"
            color="onTile"
            allowFontScaling={false}
            style={{
              fontSize: diameter * RATIOS.fontSize,
              lineHeight: diameter * RATIOS.lineHeight,
            }}
          >
            {number}
          </AppText>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radii.round, position: 'absolute' },
});
