import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Footnote, ListChoice, Screen, ScreenHeader, ScrollContent} from '@veduta/app/components/content';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {LANGUAGE_NAMES} from '@veduta/app/lang/languageNames';
import {LANGUAGES} from '@veduta/domain/language';

const OPTIONS = LANGUAGES.map(language => ({value: language, label: LANGUAGE_NAMES[language]}));

export function LanguageScreen(): ReactElement {
  const intl = useIntl();
  const [language, setLanguage] = usePreference('language');
  const title = intl.formatMessage(SETTINGS_TITLES.Language);

  return (
    <Screen>
      <ScreenHeader title={title} exit="back" />
      <ScrollContent>
        <ListChoice label={title} options={OPTIONS} selectedValue={language} onSelect={setLanguage} />
        <Footnote>{intl.formatMessage({defaultMessage: 'Widgets and notifications use this language too.', description: 'Under the list of languages'})}</Footnote>
      </ScrollContent>
    </Screen>
  );
}
