import type { BoardOptions, BoardType } from '../../domain/types';

/** A board whose items are listed by catalog key, in order. */
export interface BoardDefinition extends Partial<
  Pick<
    BoardOptions,
    'resetPolicy' | 'waitSeconds' | 'waitImageId' | 'finishImageId'
  >
> {
  type: BoardType;
  coverKey?: string;
  steps?: string[];
  choices?: string[];
  feelings?: string[];
  helpers?: string[];
}

export const STARTER_DEFINITIONS: Record<BoardType, BoardDefinition> = {
  schedule: {
    type: 'schedule',
    steps: ['wake_up', 'breakfast', 'brush_teeth', 'get_dressed', 'shoes_on'],
  },
  waiting: {
    type: 'waiting',
    choices: ['read', 'draw', 'puzzle', 'bubbles', 'music', 'cuddle'],
  },
  feelings: {
    type: 'feelings',
    feelings: [
      'happy',
      'sad',
      'angry',
      'worried',
      'scared',
      'excited',
      'calm',
      'tired',
      'hungry',
      'hurt',
      'too_loud',
      'not_sure',
    ],
    helpers: [
      'deep_breaths',
      'count_to_ten',
      'headphones',
      'cuddle',
      'take_a_break',
      'hug',
      'squeeze_ball',
      'quiet_corner',
      'glass_of_water',
    ],
  },
  scale: {
    type: 'scale',
    feelings: ['happy', 'sad', 'angry', 'worried', 'tired', 'not_sure'],
    helpers: [
      'deep_breaths',
      'count_to_ten',
      'headphones',
      'cuddle',
      'take_a_break',
    ],
  },
};
