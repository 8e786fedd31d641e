import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {isLiteralElement, isPoundElement, isSelectElement, type MessageFormatElement, parse, TYPE} from '@formatjs/icu-messageformat-parser';

import englishMessages from '@veduta/app/lang/en.json';
import {createAppIntl} from '@veduta/app/lang/intl';
import {formatCreditCount} from '@veduta/app/lang/commonMessages';
import {createWeatherFormat} from '@veduta/app/weather/weatherFormat';
import {DEFAULT_LANGUAGE, LANGUAGES} from '@veduta/domain/language';

function readJson(filePath: string) {
  return JSON.parse(readFileSync(path.resolve(__dirname, filePath), 'utf8'));
}

function extractMessages() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'veduta-'));
  const outputPath = path.join(outputDirectory, 'en.json');
  try {
    execFileSync('npm', ['run', 'intl:extract', '--', '--out-file', outputPath], {cwd: path.dirname(__dirname)});
    return readJson(outputPath);
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}

/** Lists each placeholder with its type, and each option of a select. Plural options are left out, because they differ by language. */
function listPlaceholders(elements: MessageFormatElement[]): string[] {
  return elements.flatMap(element => {
    if (isLiteralElement(element) || isPoundElement(element)) return [];
    const options = 'options' in element ? element.options : {};
    const selectOptions = isSelectElement(element) ? Object.keys(options).map(option => `${element.value}=${option}`) : [];
    return [`${element.value}:${TYPE[element.type]}`, ...selectOptions, ...Object.values(options).flatMap(option => listPlaceholders(option.value))];
  });
}

function describePlaceholders(message: string) {
  return [...new Set(listPlaceholders(parse(message)))].sort().join(' ');
}

test('en.json holds exactly the messages in the code (run `npm run intl:extract -w app`)', () => {
  expect(englishMessages).toEqual(extractMessages());
});

describe.each(LANGUAGES.filter(language => language !== DEFAULT_LANGUAGE))('%s', language => {
  const translations: Record<string, string> = readJson(`translations/${language}.json`);

  test('translates every message', () => {
    expect(Object.entries(englishMessages).filter(([id]) => !translations[id])).toEqual([]);
  });

  test('has no translation of a removed or reworded message', () => {
    expect(Object.entries(translations).filter(([id]) => !englishMessages[id])).toEqual([]);
  });

  test('keeps the placeholders of every message', () => {
    const mismatches = Object.entries(translations).filter(
      ([id, translation]) => englishMessages[id] && describePlaceholders(translation) !== describePlaceholders(englishMessages[id].defaultMessage),
    );
    expect(mismatches).toEqual([]);
  });

  test.each(['ios', 'android'])('translates every native string of %s', platform => {
    expect(Object.keys(readJson(`native/${language}.json`)[platform])).toEqual(Object.keys(readJson('native/en.json')[platform]));
  });
});

test.each([
  ['es', 'Un día frío y lluvioso', 'Una noche fría y lluviosa'],
  ['fr', 'Une journée froide et pluvieuse', 'Une nuit froide et pluvieuse'],
  ['de', 'Ein kalter, regnerischer Tag', 'Eine kalte, regnerische Nacht'],
  ['it', 'Una giornata fredda e piovosa', 'Una notte fredda e piovosa'],
  ['pt', 'Um dia frio e chuvoso', 'Uma noite fria e chuvosa'],
] as const)('the adjectives of a weather phrase agree with its noun in %s', (language, expectedDay, expectedNight) => {
  const {formatPhrase} = createWeatherFormat(createAppIntl(language, console));
  const phrase = {warmth: 'cold', sky: 'overcast', precipitation: 'rain', wind: 'calm'} as const;
  expect([formatPhrase({...phrase, time: 'day'}), formatPhrase({...phrase, time: 'night'})]).toEqual([expectedDay, expectedNight]);
});

test.each([
  ['es', ['0 créditos', '1 crédito', '2 créditos']],
  ['fr', ['0 crédit', '1 crédit', '2 crédits']],
  ['de', ['0 Credits', '1 Credit', '2 Credits']],
  ['it', ['0 crediti', '1 credito', '2 crediti']],
  ['pt', ['0 créditos', '1 crédito', '2 créditos']],
] as const)('counts follow the plural rules of %s', (language, expected) => {
  const intl = createAppIntl(language, console);
  expect([0, 1, 2].map(count => formatCreditCount(intl, count))).toEqual(expected);
});
