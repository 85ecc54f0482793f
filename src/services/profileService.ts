import { getProfileDraftKey } from '../domain/drafts';
import type { ChildProfile } from '../domain/types';
import { createId } from '../utils/createId';
import type { CoreServices } from './coreServices';
import type { TimerService } from './timerService';

export type ProfileOptions = Omit<ChildProfile, 'id' | 'sortIndex'>;

export interface ProfileContents {
  boardCount: number;
  entryCount: number;
  /** Excludes the items for all children, which outlive this one. */
  libraryItemCount: number;
}

export interface ProfileService {
  listProfiles(): Promise<ChildProfile[]>;
  /** Creates a child when `profileId` is null. Returns the child's id. */
  saveProfile(
    profileId: string | null,
    options: ProfileOptions,
  ): Promise<string>;
  /** Releases a photo that was taken for a profile that was not saved. */
  discardProfileDraft(profileId: string | null): Promise<void>;
  countContents(profileId: string): Promise<ProfileContents>;
  /** Rejects for the only child. */
  deleteProfile(profileId: string): Promise<void>;
}

export function createProfileService(
  { database, media }: CoreServices,
  timers: TimerService,
): ProfileService {
  return {
    listProfiles: () => database.read(({ profiles }) => profiles.listAll()),

    async saveProfile(profileId, options) {
      const id = profileId ?? createId();
      await database.write(async ({ drafts, profiles }) => {
        if (profileId === null) {
          const lastProfile = (await profiles.listAll()).at(-1);
          const sortIndex = (lastProfile?.sortIndex ?? -1) + 1;
          await profiles.insert([{ ...options, id, sortIndex }]);
        } else {
          await profiles.update(id, options);
        }
        await drafts.delete(getProfileDraftKey(profileId));
      });
      await media.sweepUnreferenced();
      return id;
    },

    async discardProfileDraft(profileId) {
      await database.write(({ drafts }) =>
        drafts.delete(getProfileDraftKey(profileId)),
      );
      await media.sweepUnreferenced();
    },

    countContents: profileId =>
      database.read(async ({ boards, entries, libraryItems }) => ({
        boardCount: (await boards.listByProfile(profileId)).length,
        entryCount: await entries.countMatches({ profileId, boardId: null }),
        libraryItemCount: (await libraryItems.listVisibleTo(profileId)).filter(
          item => item.profileId === profileId,
        ).length,
      })),

    async deleteProfile(profileId) {
      await database.write(async ({ drafts, profiles, settings }) => {
        const otherProfile = (await profiles.listAll()).find(
          profile => profile.id !== profileId,
        );
        if (!otherProfile) {
          throw new Error(`Cannot delete the only profile, ${profileId}`);
        }
        if ((await settings.get()).currentProfileId === profileId) {
          await settings.update({ currentProfileId: otherProfile.id });
        }
        await profiles.delete(profileId);
        await drafts.delete(getProfileDraftKey(profileId));
      });
      await timers.reconcile();
      await media.sweepUnreferenced();
    },
  };
}
