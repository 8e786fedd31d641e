import path from 'node:path';

export const ASSETS_DIRECTORY = path.resolve(import.meta.dirname, '../../app/assets');
