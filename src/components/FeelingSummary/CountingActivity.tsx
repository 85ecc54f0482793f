import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { SummaryStage } from './SummaryStage';
import { type ActivityProps, useSpokenSteps } from './useSpokenSteps';

const STEP_DURATION_MS = 1500;
const CLIP_KEYS = Array.from(
  { length: 10 },
  (_number, index) => `number_${index + 1}`,
);

export function CountingActivity(props: ActivityProps): ReactNode {
  const { t } = useTranslation();
  const number = useSpokenSteps(CLIP_KEYS, STEP_DURATION_MS, props) + 1;
  return (
    <SummaryStage
      title={t('feelings.startActivity.counting')}
      renderContent={diameter => (
        <AppText
          accessibilityLiveRegion="polite"
          variant="hero"
          color="onTile"
          allowFontScaling={false}
          style={{ fontSize: diameter * 0.55, lineHeight: diameter * 0.7 }}
        >
          {number}
        </AppText>
      )}
    />
  );
}
