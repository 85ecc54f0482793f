import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type BoardValues, getMaxItemCount } from '../../domain/boardDraft';
import { useOpenBoardItemEditor } from '../../hooks/useOpenBoardItemEditor';
import { setBoardItems } from '../../store/draftStore';
import { moveElement } from '../../utils/moveElement';
import { ActionSheet } from '../ActionSheet';
import { Banner } from '../Banner';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { SortableRow } from '../SortableRow';
import { useItemRowContent } from './useItemRowContent';

/** The menu that adds a reward, or the menu of one reward. */
export type RewardMenu = { kind: 'add' } | { kind: 'row'; rewardId: string };

interface RewardListProps {
  values: BoardValues;
  openMenu: RewardMenu | null;
  onMenuChange(menu: RewardMenu | null): void;
}

/** A schedule's rewards, which are its `choice` items. */
export function RewardList({
  values,
  openMenu,
  onMenuChange,
}: RewardListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openItemEditor = useOpenBoardItemEditor();
  const getRowContent = useItemRowContent();
  const rewards = values.items.choice;
  const maxCount = getMaxItemCount(values, 'choice');

  return (
    <Section
      title={t('boardEditor.lists.reward.title')}
      detail={t('boardEditor.count', { itemCount: rewards.length, maxCount })}
    >
      {rewards.map((reward, index) => (
        <SortableRow
          key={reward.id}
          {...getRowContent(reward)}
          index={index}
          rowCount={rewards.length}
          isMenuOpen={
            openMenu?.kind === 'row' && openMenu.rewardId === reward.id
          }
          onMenuChange={isOpen =>
            onMenuChange(isOpen ? { kind: 'row', rewardId: reward.id } : null)
          }
          onMove={targetIndex =>
            setBoardItems('choice', moveElement(rewards, index, targetIndex))
          }
        />
      ))}
      {rewards.length >= maxCount ? (
        <Banner
          icon={Info}
          message={t('boardEditor.lists.reward.full', { maxCount })}
        />
      ) : (
        <ListCard>
          <ListRow
            kind="link"
            icon={Gift}
            title={t('boardEditor.addReward')}
            description={t('boardEditor.lists.reward.empty')}
            onPress={() => onMenuChange({ kind: 'add' })}
          />
        </ListCard>
      )}
      {openMenu?.kind === 'add' && (
        <ActionSheet
          title={t('boardEditor.addReward')}
          actions={[
            {
              title: t('boardEditor.pickReward'),
              icon: Images,
              onPress: () =>
                navigation.navigate('LibraryPicker', { role: 'choice' }),
            },
            {
              title: t('boardEditor.lists.reward.add'),
              icon: Plus,
              onPress: () => openItemEditor({ role: 'choice' }),
            },
          ]}
          onClose={() => onMenuChange(null)}
        />
      )}
    </Section>
  );
}
