import path from 'node:path';

export const ASSETS_DIRECTORY = path.resolve(__dirname, '../../app/assets');
