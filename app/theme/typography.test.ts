import {TEXT_STYLES} from '@veduta/app/theme';

const LATO_LINE_HEIGHT_EM = 1.2;

test.each(Object.entries(TEXT_STYLES))('%s has a line height that iOS does not clip', (_name, {fontSize, lineHeight}) => {
  expect(lineHeight).toBeGreaterThanOrEqual(fontSize * LATO_LINE_HEIGHT_EM);
});
