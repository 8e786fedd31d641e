import '@veduta/dev/browser/frame.css';

import {useLayoutEffect, type ReactElement} from 'react';
import {createPortal} from 'react-dom';
import {useWindowDimensions} from 'react-native';

import {useTheme} from '@veduta/app/theme';
import type {PhoneModel} from '@veduta/dev/browser/phoneModels';
import {SystemBars} from '@veduta/dev/browser/SystemBars';
import {DevPanel} from '@veduta/dev/panel/DevPanel';

const VERTICAL_MARGIN_PX = 24;

/** Confines the app to the screen of `model`, and draws the bezel and the panel outside the app's root element. */
export function DesktopFrame({model}: {model: PhoneModel}): ReactElement {
  const {colors, colorScheme} = useTheme();
  const scale = Math.min(1, (useWindowDimensions().height - 2 * VERTICAL_MARGIN_PX) / model.height);
  const pageColor = colorScheme === 'dark' ? colors.page : colors.divider;

  useLayoutEffect(() => {
    const {classList, style} = document.body;
    style.setProperty('--screen-width', `${model.width}px`);
    style.setProperty('--screen-height', `${model.height}px`);
    style.setProperty('--screen-radius', `${model.cornerRadius}px`);
    style.setProperty('--screen-scale', String(scale));
    style.setProperty('--page-color', pageColor);
    classList.add('framed');
    return () => classList.remove('framed');
  }, [model, scale, pageColor]);

  return createPortal(
    <>
      <section className="phone-frame" aria-hidden>
        <SystemBars insets={model.insets} />
      </section>
      <aside className="dev-panel" aria-label="Dev panel">
        <DevPanel />
      </aside>
    </>,
    document.body,
  );
}
