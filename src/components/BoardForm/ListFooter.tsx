import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  type BoardValues,
  getMaxItemCount,
  getRemainingItemCount,
  type ListRole,
} from '../../domain/boardDraft';
import { useOpenBoardItemEditor } from '../../hooks/useOpenBoardItemEditor';
import {
  CARD_GAP,
  createThemedStyles,
  fontScales,
  radii,
  spacing,
} from '../../theme';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { SquareThumbnail } from '../SquareThumbnail';

interface ListFooterProps {
  values: BoardValues;
  role: ListRole;
}

/** The buttons that add to a list, or the reason why it takes no more. */
export function ListFooter({ values, role }: ListFooterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const openItemEditor = useOpenBoardItemEditor();

  if (getRemainingItemCount(values, role) === 0) {
    return (
      <Banner
        icon={Info}
        message={t(`boardEditor.lists.${role}.full`, {
          maxCount: getMaxItemCount(values, role),
        })}
      />
    );
  }
  return (
    <View style={styles.footer}>
      {values.items[role].length === 0 && (
        <View style={styles.empty}>
          {/* Larger text needs the whole width of the empty state. */}
          {fontScale <= fontScales.lg && (
            <SquareThumbnail
              type={values.options.type}
              imageId={null}
              size={64}
            />
          )}
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.message}
          >
            {t(`boardEditor.lists.${role}.empty`)}
          </AppText>
        </View>
      )}
      <ButtonRow>
        <Button
          variant="outlined"
          icon={Images}
          label={t('boardEditor.library')}
          onPress={() => navigation.navigate('LibraryPicker', { role })}
        />
        <Button
          variant="outlined"
          icon={Plus}
          label={t(`boardEditor.lists.${role}.add`)}
          onPress={() => openItemEditor({ role })}
        />
      </ButtonRow>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: { gap: CARD_GAP },
  empty: {
    alignItems: 'center',
    backgroundColor: colors.halo,
    borderColor: colors.borderStrong,
    borderRadius: radii.lg,
    borderStyle: 'dashed',
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  message: { flex: 1 },
}));
