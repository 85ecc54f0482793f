import path from 'node:path';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../src/assets');

export const DRAWINGS_DIRECTORY = path.join(ASSETS_DIRECTORY, 'drawings');
export const VOICE_DIRECTORY = path.join(ASSETS_DIRECTORY, 'voice');
export const GENERATED_DIRECTORY = path.join(ASSETS_DIRECTORY, 'generated');
export const IMAGES_DIRECTORY = path.join(GENERATED_DIRECTORY, 'images');
export const FONTS_DIRECTORY = path.join(GENERATED_DIRECTORY, 'fonts');
