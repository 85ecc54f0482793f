/** Column names equal the field names in `domain/types.ts`. */
export const createTables: readonly string[] = [
  `CREATE TABLE child_profiles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    imageId TEXT,
    sortIndex INTEGER NOT NULL,
    isVoiceEnabled INTEGER NOT NULL,
    isMotionReduced INTEGER NOT NULL,
    isCountdownVisible INTEGER NOT NULL
  )`,
  `INSERT INTO child_profiles VALUES ('default', '', NULL, 0, 1, 0, 1)`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    currentProfileId TEXT NOT NULL
      REFERENCES child_profiles (id) DEFERRABLE INITIALLY DEFERRED,
    theme TEXT NOT NULL DEFAULT 'system',
    timerSound TEXT NOT NULL DEFAULT 'chime',
    lastBackupAt INTEGER,
    childMode INTEGER NOT NULL DEFAULT 0,
    passcodeEnabled INTEGER NOT NULL DEFAULT 0,
    resetRequestedAt INTEGER,
    failedAttemptCount INTEGER NOT NULL DEFAULT 0,
    blockedAt INTEGER
  )`,
  `INSERT INTO settings (id, currentProfileId) VALUES (1, 'default')`,

  `CREATE TABLE boards (
    id TEXT PRIMARY KEY,
    profileId TEXT NOT NULL REFERENCES child_profiles (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    name TEXT NOT NULL,
    coverImageId TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    sortIndex INTEGER NOT NULL,
    sizeLevels INTEGER NOT NULL CHECK (sizeLevels IN (3, 5)),
    waitSeconds INTEGER,
    waitImageId TEXT,
    finishImageId TEXT,
    visibleStepCount INTEGER,
    resetPolicy TEXT NOT NULL,
    lastResetAt INTEGER,
    rewardItemId TEXT
  )`,
  `CREATE INDEX boards_by_profile ON boards (profileId, sortIndex)`,
  `CREATE INDEX boards_by_last_reset ON boards (resetPolicy, lastResetAt)`,
  `CREATE INDEX boards_by_cover_image ON boards (coverImageId)`,
  `CREATE INDEX boards_by_wait_image ON boards (waitImageId)`,
  `CREATE INDEX boards_by_finish_image ON boards (finishImageId)`,

  `CREATE TABLE board_items (
    id TEXT PRIMARY KEY,
    boardId TEXT NOT NULL REFERENCES boards (id) ON DELETE CASCADE,
    role TEXT NOT NULL,
    label TEXT NOT NULL,
    imageId TEXT,
    audioId TEXT,
    position INTEGER NOT NULL,
    durationSeconds INTEGER,
    done INTEGER NOT NULL,
    doneAt INTEGER,
    isSkipped INTEGER NOT NULL
  )`,
  `CREATE INDEX board_items_by_board ON board_items (boardId, role, position)`,
  `CREATE INDEX board_items_by_image ON board_items (imageId)`,
  `CREATE INDEX board_items_by_audio ON board_items (audioId)`,

  `CREATE TABLE library_items (
    id TEXT PRIMARY KEY,
    profileId TEXT REFERENCES child_profiles (id) ON DELETE CASCADE,
    category TEXT NOT NULL,
    label TEXT NOT NULL,
    imageId TEXT,
    audioId TEXT
  )`,
  `CREATE INDEX library_items_by_profile ON library_items (profileId)`,
  `CREATE INDEX library_items_by_image ON library_items (imageId)`,
  `CREATE INDEX library_items_by_audio ON library_items (audioId)`,

  `CREATE TABLE media_assets (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    source TEXT NOT NULL,
    localPath TEXT NOT NULL,
    mime TEXT NOT NULL,
    durationMs INTEGER,
    bytes INTEGER NOT NULL
  )`,

  `CREATE TABLE wait_timers (
    boardId TEXT PRIMARY KEY REFERENCES boards (id) ON DELETE CASCADE,
    state TEXT NOT NULL,
    startedAt INTEGER,
    endsAt INTEGER,
    remainingMs INTEGER NOT NULL,
    durationMs INTEGER NOT NULL,
    chosenItemId TEXT,
    stepItemId TEXT REFERENCES board_items (id) ON DELETE CASCADE,
    notificationId TEXT
  )`,

  // Entries outlive items, so feelingItemId and helperItemId have no foreign key.
  `CREATE TABLE feeling_entries (
    id TEXT PRIMARY KEY,
    boardId TEXT NOT NULL REFERENCES boards (id) ON DELETE CASCADE,
    profileId TEXT NOT NULL,
    feelingItemId TEXT NOT NULL,
    feelingLabel TEXT NOT NULL,
    feelingImageId TEXT,
    size INTEGER NOT NULL CHECK (size BETWEEN 1 AND sizeLevels),
    sizeLevels INTEGER NOT NULL CHECK (sizeLevels IN (3, 5)),
    helperItemId TEXT,
    helperLabel TEXT,
    helperImageId TEXT,
    note TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  )`,
  `CREATE INDEX feeling_entries_by_profile ON feeling_entries (profileId, createdAt)`,
  `CREATE INDEX feeling_entries_by_board ON feeling_entries (boardId, createdAt)`,
  `CREATE INDEX feeling_entries_by_feeling_image ON feeling_entries (feelingImageId)`,
  `CREATE INDEX feeling_entries_by_helper_image ON feeling_entries (helperImageId)`,

  `CREATE TABLE drafts (draftKey TEXT PRIMARY KEY, json TEXT NOT NULL)`,
  `CREATE TABLE draft_media (
    mediaId TEXT NOT NULL,
    draftKey TEXT NOT NULL,
    PRIMARY KEY (mediaId, draftKey)
  )`,
];
