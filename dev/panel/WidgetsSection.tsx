import {addHours} from 'date-fns';
import {LinearGradient} from 'expo-linear-gradient';
import {type ReactElement, useState} from 'react';
import {useStore} from 'zustand';

import {WidgetPreview} from '@veduta/app/components/widgets/WidgetPreview';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {GRADIENTS, RADII} from '@veduta/app/theme';
import {WIDGET_SIZES} from '@veduta/app/widgets/widgetArt';
import {AppLink} from '@veduta/dev/panel/AppLink';
import {PanelChoice, PanelSection} from '@veduta/dev/panel/controls';

const ELAPSED_HOURS_LABELS = {'0': 'None', '6': '6 hours', '12': '12 hours', '72': '3 days'};

export function WidgetsSection(): ReactElement {
  const {timeline} = useStore(useRuntime().widgets);
  const [elapsedHours, setElapsedHours] = useState<keyof typeof ELAPSED_HOURS_LABELS>('0');
  const content = timeline.filter(({date}) => date <= addHours(timeline[0].date, Number(elapsedHours))).at(-1)?.content;

  return (
    <PanelSection title="Widgets" icon="grid-outline">
      {content && (
        <LinearGradient colors={GRADIENTS.wallpaper} style={{gap: 12, padding: 12, alignItems: 'center', borderRadius: RADII.control}}>
          {WIDGET_SIZES.map(size => (
            <AppLink key={size} label={`Open the ${size} widget`} url={content.url}>
              <WidgetPreview content={content} size={size} />
            </AppLink>
          ))}
        </LinearGradient>
      )}
      <PanelChoice label="Time without a refresh" options={ELAPSED_HOURS_LABELS} value={elapsedHours} onChange={setElapsedHours} />
    </PanelSection>
  );
}
