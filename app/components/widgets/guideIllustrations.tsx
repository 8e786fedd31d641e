import {Image} from 'expo-image';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement, ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {STYLE_SAMPLES} from '@veduta/app/assets/samples';
import {AppIcon} from '@veduta/app/components/content';
import {Box, Icon, type IconName, Row} from '@veduta/app/components/core';
import {CaptionText, type StyledTextProps} from '@veduta/app/components/text';
import {ColorSchemeContext, GRADIENTS, ICON_SIZES, RADII, SCHEME_COLORS, SHADOWS} from '@veduta/app/theme';

const FRAME_SIZE = {width: 148, height: 132};
const ICON_TILTS_DEGREES = [-5, 4, -3, 5];

const SYSTEM_LABELS = defineMessages({
  edit: {defaultMessage: 'Edit', description: 'The button of the iOS Home Screen, exactly as iOS words it'},
  addWidget: {defaultMessage: 'Add Widget', description: 'The button of the iOS Home Screen, exactly as iOS words it'},
  wallpaper: {defaultMessage: 'Wallpaper', description: 'Item in the menu of the Android home screen'},
  widgets: {defaultMessage: 'Widgets', description: 'Item in the menu of the Android home screen'},
});

/** A picture of the Home Screen. Like other art, it follows neither the theme nor the text size. */
function IllustrationFrame({children}: {children: ReactNode}): ReactElement {
  return (
    <ColorSchemeContext value="light">
      <Box aria-hidden>
        <LinearGradient colors={GRADIENTS.wallpaper} style={[FRAME_SIZE, {gap: 8, padding: 12, justifyContent: 'center', borderRadius: RADII.control}]}>
          {children}
        </LinearGradient>
      </Box>
    </ColorSchemeContext>
  );
}

function FixedText(props: StyledTextProps): ReactElement {
  return <CaptionText weight="bold" allowFontScaling={false} style={{flexShrink: 1}} {...props} />;
}

function AppIconRow({isTilted = false}: {isTilted?: boolean}): ReactElement {
  return (
    <Row justify="space-between" paddingX={2}>
      {ICON_TILTS_DEGREES.map(degrees => (
        <Box key={degrees} width={24} height={24} radius="thumbnail" background="onBrand" style={{opacity: 0.42, transform: [{rotate: `${isTilted ? degrees : 0}deg`}]}} />
      ))}
    </Row>
  );
}

function SystemButton({label, alignSelf}: {label: string; alignSelf: 'flex-start' | 'center'}): ReactElement {
  return (
    <Box background="accent" radius="full" paddingX={10} paddingY={4} style={{alignSelf}}>
      <FixedText color="onAccent">{label}</FixedText>
    </Box>
  );
}

function MenuItem({icon, label, isDimmed = false}: {icon: IconName; label: string; isDimmed?: boolean}): ReactElement {
  return (
    <Row gap={5} minHeight={32} paddingX={8} paddingY={2} radius="thumbnail" background={isDimmed ? 'onBrandOutline' : 'surface'}>
      <Icon name={icon} color={isDimmed ? 'textSecondary' : 'accent'} size={ICON_SIZES.chip} />
      <FixedText weight={isDimmed ? 'regular' : 'bold'}>{label}</FixedText>
    </Row>
  );
}

export function LongPressIllustration(): ReactElement {
  const rippleColor = `${SCHEME_COLORS.light.accent}2E`;
  return (
    <IllustrationFrame>
      <AppIconRow />
      <AppIconRow />
      <Box height={42} align="center" justify="center">
        <Box padding={3} radius="full" background="surface" style={{boxShadow: `0 0 0 7px ${rippleColor}, 0 0 0 14px ${rippleColor}`}}>
          <Box width={23} height={23} radius="full" background="accent" />
        </Box>
      </Box>
    </IllustrationFrame>
  );
}

export function IosMenuIllustration(): ReactElement {
  const intl = useIntl();
  return (
    <IllustrationFrame>
      <SystemButton label={intl.formatMessage(SYSTEM_LABELS.edit)} alignSelf="flex-start" />
      <MenuItem icon="add-circle-outline" label={intl.formatMessage(SYSTEM_LABELS.addWidget)} />
      <AppIconRow isTilted />
    </IllustrationFrame>
  );
}

export function AndroidMenuIllustration(): ReactElement {
  const intl = useIntl();
  return (
    <IllustrationFrame>
      <MenuItem icon="color-palette-outline" label={intl.formatMessage(SYSTEM_LABELS.wallpaper)} isDimmed />
      <MenuItem icon="grid-outline" label={intl.formatMessage(SYSTEM_LABELS.widgets)} />
      <AppIconRow />
    </IllustrationFrame>
  );
}

export function SearchIllustration(): ReactElement {
  return (
    <IllustrationFrame>
      <Row gap={4} height={28} paddingX={8} radius="full" background="surface">
        <Icon name="search-outline" color="textSecondary" size={14} />
        <FixedText weight="regular">Veduta</FixedText>
      </Row>
      <Row gap={8} padding={8} radius="thumbnail" background="surface">
        <AppIcon size={32} />
        <FixedText weight="black">Veduta</FixedText>
      </Row>
    </IllustrationFrame>
  );
}

function SampleWidget(): ReactElement {
  return (
    <Box radius="card" style={{alignSelf: 'center', boxShadow: SHADOWS.card}}>
      <Image source={STYLE_SAMPLES.miniature} alt="" style={{width: 76, height: 76, borderRadius: RADII.card}} />
    </Box>
  );
}

export function IosAddIllustration(): ReactElement {
  const intl = useIntl();
  return (
    <IllustrationFrame>
      <SampleWidget />
      <SystemButton label={intl.formatMessage(SYSTEM_LABELS.addWidget)} alignSelf="center" />
    </IllustrationFrame>
  );
}

export function AndroidDragIllustration(): ReactElement {
  return (
    <IllustrationFrame>
      <Box style={{transform: [{rotate: '-6deg'}]}}>
        <SampleWidget />
      </Box>
      <AppIconRow />
    </IllustrationFrame>
  );
}
