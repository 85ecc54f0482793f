import type { LucideIcon } from 'lucide-react-native';
import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { getStockKey } from '../../domain/stockIds';
import { i18n } from '../../i18n';

export function getAudioDetail(audioId: string | null): {
  text: string;
  icon: LucideIcon;
} {
  if (audioId === null) {
    return { text: i18n.t('boardEditor.audio.none'), icon: VolumeX };
  }
  return getStockKey(audioId) === null
    ? { text: i18n.t('boardEditor.audio.recording'), icon: Mic }
    : { text: i18n.t('boardEditor.audio.stock'), icon: Volume2 };
}
