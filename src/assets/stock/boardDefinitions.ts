import { getStockImageId } from '../../domain/stockIds';
import type { BoardOptions, BoardType } from '../../domain/types';
import type strings from '../../locales/en.json';

/** A board whose items are listed by catalog key, in order. */
export interface BoardDefinition extends Partial<
  Pick<
    BoardOptions,
    'resetPolicy' | 'waitSeconds' | 'waitImageId' | 'finishImageId'
  >
> {
  type: BoardType;
  steps?: string[];
  choices?: string[];
  feelings?: string[];
  helpers?: string[];
}

interface ReadyMadeDefinition extends BoardDefinition {
  key: keyof typeof strings.readyMade;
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

export const READY_MADE_DEFINITIONS: ReadyMadeDefinition[] = [
  {
    key: 'schoolMorning',
    type: 'schedule',
    resetPolicy: 'daily',
    steps: [
      'wake_up',
      'toilet',
      'breakfast',
      'brush_teeth',
      'get_dressed',
      'shoes_on',
      'school_bus',
    ],
  },
  {
    key: 'bedtime',
    type: 'schedule',
    resetPolicy: 'daily',
    steps: [
      'bath',
      'pajamas',
      'brush_teeth',
      'toilet',
      'bedtime_story',
      'lights_off',
      'sleep',
    ],
  },
  {
    key: 'toilet',
    type: 'schedule',
    resetPolicy: 'daily',
    steps: [
      'toilet',
      'pants_down',
      'sit_on_toilet',
      'wipe',
      'pants_up',
      'flush',
      'wash_hands',
    ],
  },
  {
    key: 'washingHands',
    type: 'schedule',
    resetPolicy: 'daily',
    steps: [
      'water_on',
      'wet_hands',
      'soap',
      'rub_hands',
      'rinse_hands',
      'water_off',
      'dry_hands',
    ],
  },
  {
    key: 'brushingTeeth',
    type: 'schedule',
    resetPolicy: 'daily',
    steps: [
      'toothpaste',
      'brush_top_teeth',
      'brush_bottom_teeth',
      'spit',
      'rinse_toothbrush',
      'wipe_mouth',
    ],
  },
  {
    key: 'gettingDressed',
    type: 'schedule',
    resetPolicy: 'daily',
    steps: ['pajamas_off', 'underwear', 'shirt', 'pants', 'socks', 'shoes_on'],
  },
  {
    key: 'bathTime',
    type: 'schedule',
    resetPolicy: 'daily',
    steps: [
      'bath',
      'clothes_off',
      'get_in_the_bath',
      'wash_body',
      'wash_hair',
      'rinse_hair',
      'dry_off',
      'pajamas',
    ],
  },
  {
    key: 'afterSchool',
    type: 'schedule',
    resetPolicy: 'daily',
    steps: [
      'home',
      'shoes_off',
      'hang_up_coat',
      'wash_hands',
      'snack',
      'homework',
      'play',
    ],
  },
  {
    key: 'homework',
    type: 'schedule',
    resetPolicy: 'daily',
    steps: [
      'homework',
      'sit_at_desk',
      'read',
      'take_a_break',
      'math',
      'check_my_work',
      'pack_backpack',
    ],
  },
  {
    key: 'schoolDay',
    type: 'schedule',
    resetPolicy: 'daily',
    steps: [
      'school',
      'circle_time',
      'read',
      'snack',
      'math',
      'lunch',
      'recess',
      'art',
      'pack_backpack',
      'home',
    ],
  },
  {
    key: 'doctor',
    type: 'schedule',
    steps: [
      'doctor',
      'waiting_room',
      'stand_on_scale',
      'measure_height',
      'temperature',
      'listen_to_heart',
      'check_ears',
      'open_wide',
      'sticker',
    ],
  },
  {
    key: 'dentist',
    type: 'schedule',
    steps: [
      'dentist',
      'waiting_room',
      'dentist_chair',
      'sunglasses',
      'open_wide',
      'count_teeth',
      'clean_teeth',
      'spit',
      'sticker',
    ],
  },
  {
    key: 'bloodTest',
    type: 'schedule',
    steps: [
      'nurse',
      'numbing_cream',
      'waiting_room',
      'sit_down',
      'tight_band',
      'clean_arm',
      'deep_breaths',
      'blood_test',
      'bandage',
      'sticker',
    ],
  },
  {
    key: 'haircut',
    type: 'schedule',
    steps: [
      'hair_salon',
      'sit_down',
      'cape_on',
      'spray_hair',
      'comb_hair',
      'haircut',
      'look_in_mirror',
      'all_done',
    ],
  },
  {
    key: 'shopping',
    type: 'schedule',
    steps: [
      'grocery_store',
      'shopping_cart',
      'shopping_list',
      'line_up',
      'pay',
      'carry_bags',
      'home',
    ],
  },
  {
    key: 'waitingRoom',
    type: 'waiting',
    waitSeconds: 10 * 60,
    waitImageId: getStockImageId('waiting_room'),
    choices: ['read', 'draw', 'headphones', 'squeeze_ball', 'tablet', 'cuddle'],
  },
  {
    key: 'carRide',
    type: 'waiting',
    waitSeconds: 20 * 60,
    waitImageId: getStockImageId('car'),
    choices: [
      'music',
      'sing',
      'look_out_the_window',
      'i_spy',
      'fidget_toy',
      'cuddle',
    ],
  },
  {
    key: 'calmingDown',
    type: 'schedule',
    steps: [
      'quiet_corner',
      'deep_breaths',
      'count_to_ten',
      'squeeze_ball',
      'glass_of_water',
      'ready',
    ],
  },
  { key: 'myFeelings', ...STARTER_DEFINITIONS.feelings },
  { key: 'checkIn', ...STARTER_DEFINITIONS.scale },
];
