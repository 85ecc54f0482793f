import Play from 'lucide-react-native/icons/play';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TIMER_SOUNDS, type TimerSound } from '../../domain/types';
import {
  useSettings,
  useUpdateSettings,
} from '../../hooks/queries/settingsQueries';
import { useServices } from '../../hooks/useServices';
import type { Playback } from '../../services/audioService';
import { createThemedStyles, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

/** The timer sounds to choose from, each with a preview button. */
export function TimerSoundList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { alerts } = useServices().timers;
  const { timerSound } = useSettings();
  const updateSettings = useUpdateSettings();
  const playback = useRef<Playback | null>(null);

  useEffect(() => () => playback.current?.stop(), []);

  function previewSound(sound: TimerSound): void {
    playback.current = alerts.previewSound(sound);
  }

  return (
    <ListCard>
      {TIMER_SOUNDS.map(sound => {
        const name = t(`timerSound.names.${sound}`);
        return (
          <View key={sound} style={styles.row}>
            <IconButton
              variant="plain"
              label={t('timerSound.preview', { name })}
              icon={sound === 'vibrate' ? Vibrate : Play}
              onPress={() => previewSound(sound)}
              style={styles.preview}
            />
            <View style={styles.option}>
              <ListRow
                kind="radio"
                title={name}
                description={t(`timerSound.descriptions.${sound}`)}
                isChecked={sound === timerSound}
                onPress={() => updateSettings.mutate({ timerSound: sound })}
              />
            </View>
          </View>
        );
      })}
    </ListCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  preview: { backgroundColor: colors.accentSurface },
  option: { flex: 1 },
}));
