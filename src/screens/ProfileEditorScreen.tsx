import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../components/Avatar';
import { AvatarPicker } from '../components/AvatarPicker';
import { Columns } from '../components/Columns';
import { ComfortOptions } from '../components/ComfortOptions';
import { EditorFrame } from '../components/EditorFrame';
import { HaloDisc } from '../components/HaloDisc';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { PictureField } from '../components/PictureField';
import { Section } from '../components/Section';
import { TextField } from '../components/TextField';
import { getProfileDraftKey } from '../domain/drafts';
import { MAX_PROFILE_NAME_LENGTH } from '../domain/limits';
import { useProfileForm } from '../hooks/useProfileForm';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

const AVATAR_SIZE = 76;

interface ProfileEditorProps {
  profileId: string | null;
  onBack(): void;
}

function ProfileEditor({ profileId, onBack }: ProfileEditorProps): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm(profileId);
  const { values, changeValues } = form;

  const identity = (
    <>
      <View style={styles.nameRow}>
        <HaloDisc diameter={AVATAR_SIZE} haloWidth={spacing.xs}>
          <Avatar imageId={values.imageId} size={AVATAR_SIZE} />
        </HaloDisc>
        <View style={styles.nameField}>
          <TextField
            label={t('common.name')}
            value={values.name}
            placeholder={
              form.isNameOptional ? t('profiles.defaultName') : undefined
            }
            characterLimit={MAX_PROFILE_NAME_LENGTH}
            error={form.nameError}
            autoCapitalize="words"
            autoCorrect={false}
            onChangeText={name => changeValues({ name })}
          />
        </View>
      </View>
      <Section title={t('profiles.picture')}>
        <AvatarPicker
          imageId={values.imageId}
          onChange={imageId => changeValues({ imageId })}
        />
        <PictureField
          draftKey={getProfileDraftKey(profileId)}
          onChange={imageId => changeValues({ imageId })}
        />
      </Section>
    </>
  );
  const options = (
    <>
      <Section title={t('profiles.comfort')}>
        <ComfortOptions comfort={values} onChange={changeValues} />
      </Section>
      {form.canDelete && (
        <ListCard>
          <ListRow
            isDestructive
            icon={Trash}
            title={t('profiles.delete')}
            onPress={form.requestDeletion}
          />
        </ListCard>
      )}
    </>
  );

  return (
    <EditorFrame
      isScrollable
      title={t(profileId === null ? 'profiles.add' : 'profiles.edit')}
      isSaving={form.isSaving}
      onBack={onBack}
      onSave={form.saveProfile}
    >
      <Columns first={identity} second={options} />
    </EditorFrame>
  );
}

export function ProfileEditorScreen({
  navigation,
  route,
}: RootScreenProps<'ProfileEditor'>): ReactNode {
  const { profileId } = route.params;
  // A tap on a second child during the transition changes the parameters in place.
  return (
    <ProfileEditor
      key={profileId}
      profileId={profileId}
      onBack={navigation.goBack}
    />
  );
}

const styles = StyleSheet.create({
  nameRow: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.md },
  nameField: { flex: 1 },
});
