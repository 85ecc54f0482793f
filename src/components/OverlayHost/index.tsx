import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, type ModalProps, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useOverlayStore } from '../../store/overlayStore';
import { Toast } from '../Toast';
import { OverlayLayer } from './OverlayLayer';
import { useIsSystemUiOpen } from './useIsSystemUiOpen';

const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/**
 * Stacks each `Overlay`, and the toast above them. All overlays share one
 * `Modal` because iOS refuses to present a second one, which would hide
 * "Time's up" behind an open dialog.
 */
export function OverlayHost(): ReactNode {
  const { t } = useTranslation();
  const entries = useOverlayStore(state => state.entries);
  const topEntry =
    entries.filter(entry => entry.isUrgent).at(-1) ?? entries.at(-1);

  // iOS can neither present nor dismiss the modal while the camera, a picker or
  // the share sheet is open, and React Native does not try again.
  const [isPresented, setIsPresented] = useState(false);
  const isChangePending = isPresented !== (topEntry !== undefined);
  const isSystemUiOpen = useIsSystemUiOpen(isChangePending);
  if (isChangePending && !isSystemUiOpen) {
    setIsPresented(!isPresented);
  }

  if (!isPresented) {
    return <Toast />;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('common.appName')}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={() => topEntry?.onClose()}
    >
      <GestureHandlerRootView>
        <View collapsable={false} style={styles.layers}>
          {entries.map(entry => (
            <OverlayLayer
              key={entry.id}
              isTop={entry === topEntry}
              onClose={entry.onClose}
            >
              {entry.content}
            </OverlayLayer>
          ))}
        </View>
        <Toast />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ layers: { flex: 1 } });
