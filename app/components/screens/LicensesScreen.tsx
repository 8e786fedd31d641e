import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Footnote, ListRow, ListSection, Screen, ScreenHeader, ScrollContent} from '@veduta/app/components/content';
import {type Source, SOURCE_GROUPS} from '@veduta/app/components/legal/sources';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {useOpenUrl} from '@veduta/app/hooks/useOpenUrl';

function SourceRow({name, credit, url}: Source): ReactElement {
  const openSource = useOpenUrl(url);
  return <ListRow title={name} subtitle={credit} isExternal onPress={openSource} />;
}

export function LicensesScreen(): ReactElement {
  const intl = useIntl();
  return (
    <Screen>
      <ScreenHeader title={intl.formatMessage(SETTINGS_TITLES.Licenses)} exit="back" />
      <ScrollContent>
        {SOURCE_GROUPS.map(({title, sources}, groupIndex) => (
          <ListSection key={groupIndex} title={intl.formatMessage(title)}>
            {sources.map(source => (
              <SourceRow key={source.name} {...source} />
            ))}
          </ListSection>
        ))}
        <Footnote>
          {intl.formatMessage({
            defaultMessage: 'We have merged, filtered and corrected the place data. Scenes are based on modified Apple Weather data.',
            description: 'Under the list of data sources',
          })}
        </Footnote>
      </ScrollContent>
    </Screen>
  );
}
