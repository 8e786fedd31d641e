import type {ComponentType} from 'react';
import {defineMessage, type TypedMessageDescriptor} from 'react-intl';

import {
  AndroidDragIllustration,
  AndroidMenuIllustration,
  IosAddIllustration,
  IosMenuIllustration,
  LongPressIllustration,
  SearchIllustration,
} from '@veduta/app/components/widgets/guideIllustrations';

export interface GuideStep {
  title: TypedMessageDescriptor;
  instruction: TypedMessageDescriptor;
  Illustration: ComponentType;
}

const LONG_PRESS_STEP = {title: defineMessage({defaultMessage: 'Touch and hold', description: 'Title of step 1 of the widget guide'}), Illustration: LongPressIllustration};

const SEARCH_STEP: GuideStep = {
  title: defineMessage({defaultMessage: 'Find Veduta', description: 'Title of step 3 of the widget guide'}),
  instruction: defineMessage({defaultMessage: 'Search for it, then choose small, medium or large.', description: 'Step 3 of the widget guide'}),
  Illustration: SearchIllustration,
};

export const IOS_STEPS: GuideStep[] = [
  {
    ...LONG_PRESS_STEP,
    instruction: defineMessage({defaultMessage: 'Press an empty spot on your Home Screen until the apps jiggle.', description: 'Step 1 of the widget guide on iOS'}),
  },
  {
    title: defineMessage({defaultMessage: 'Tap Edit', description: 'Title of step 2 of the widget guide on iOS'}),
    instruction: defineMessage({defaultMessage: 'It’s in the top corner, or shown as +. Then tap Add Widget.', description: 'Step 2 of the widget guide on iOS'}),
    Illustration: IosMenuIllustration,
  },
  SEARCH_STEP,
  {
    title: defineMessage({defaultMessage: 'Add it', description: 'Title of step 4 of the widget guide on iOS'}),
    instruction: defineMessage({defaultMessage: 'Drag it into place. It shows your latest scene.', description: 'Step 4 of the widget guide on iOS'}),
    Illustration: IosAddIllustration,
  },
];

export const ANDROID_STEPS: GuideStep[] = [
  {
    ...LONG_PRESS_STEP,
    instruction: defineMessage({defaultMessage: 'Press an empty spot on your home screen until a menu appears.', description: 'Step 1 of the widget guide on Android'}),
  },
  {
    title: defineMessage({defaultMessage: 'Tap Widgets', description: 'Title of step 2 of the widget guide on Android'}),
    instruction: defineMessage({defaultMessage: 'You’ll see every app that has one.', description: 'Step 2 of the widget guide on Android'}),
    Illustration: AndroidMenuIllustration,
  },
  SEARCH_STEP,
  {
    title: defineMessage({defaultMessage: 'Place it', description: 'Title of step 4 of the widget guide on Android'}),
    instruction: defineMessage({defaultMessage: 'Hold it and drag it to a free spot. It shows your latest scene.', description: 'Step 4 of the widget guide on Android'}),
    Illustration: AndroidDragIllustration,
  },
];
