import {type ReactElement, useCallback} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {FittedSheet, ListSection, MenuRow, SwitchRow, TextButton} from '@veduta/app/components/content';
import {LandmarkGrid} from '@veduta/app/components/create/LandmarkGrid';
import {CREATE_MESSAGES, formatNearbyCityChoice} from '@veduta/app/components/create/messages';
import {SmallText} from '@veduta/app/components/text';
import {toggleLandmark} from '@veduta/app/creation/imagePlan';
import {useSelectedCity} from '@veduta/app/hooks/useCities';
import {useDraft} from '@veduta/app/hooks/useDraft';
import {useImageOrder} from '@veduta/app/hooks/useImageOrder';
import {useNearbyCity} from '@veduta/app/hooks/useNearbyCity';
import type {RootScreenProps} from '@veduta/app/routes';
import {LANDMARK_COUNTS} from '@veduta/domain/sceneRotation';

const MESSAGES = defineMessages({
  pickSeveral: {defaultMessage: 'Pick up to three. Tap another to swap.', description: 'Instruction above a city’s landmarks'},
  pickOne: {defaultMessage: 'This view has room for one.', description: 'Instruction above a city’s landmarks, for a view that shows one landmark'},
  neighborhood: {defaultMessage: 'Neighborhood', description: 'Row that chooses the neighborhood of a scene'},
  wholeCity: {defaultMessage: 'Whole city', description: 'Option: a scene of no particular neighborhood'},
  done: {defaultMessage: 'Done', description: 'Button that closes the choice of landmarks'},
});

function LandmarkForm({city}: {city: City}): ReactElement {
  const intl = useIntl();
  const nearbyCity = useNearbyCity(city);
  const {options, setPlacePicks} = useDraft(city);
  const {choices, plan} = useImageOrder(city, options);
  const localNeighborhood = useImageOrder(city, {...options, neighborhood: undefined}).choices?.neighborhood;

  const selectNeighborhood = useCallback((neighborhood: string | null) => setPlacePicks({neighborhood: neighborhood ?? undefined}), [setPlacePicks]);
  const selectLandmark = useCallback(
    (landmarkId: string) => {
      const rankedIds = choices?.landmarks.map(({id}) => id) ?? [];
      if (plan) setPlacePicks({landmarkIds: toggleLandmark(plan, landmarkId, rankedIds)});
    },
    [choices, plan, setPlacePicks],
  );

  const hasSingleSlot = plan !== null && LANDMARK_COUNTS[plan.view] === 1;
  const neighborhoodOptions = [
    {value: null, label: localNeighborhood ?? intl.formatMessage(MESSAGES.wholeCity)},
    ...(choices?.neighborhoods ?? []).filter(name => name !== localNeighborhood).map(name => ({value: name, label: name})),
  ];

  return (
    <>
      {choices && plan && choices.landmarks.length > 0 && (
        <>
          <SmallText color="textSecondary">{intl.formatMessage(hasSingleSlot ? MESSAGES.pickOne : MESSAGES.pickSeveral)}</SmallText>
          <LandmarkGrid landmarks={choices.landmarks} selectedIds={plan.landmarkIds} role={hasSingleSlot ? 'radio' : 'checkbox'} onSelect={selectLandmark} />
        </>
      )}
      <ListSection paddingX={0}>
        {neighborhoodOptions.length > 1 && (
          <MenuRow
            label={intl.formatMessage(MESSAGES.neighborhood)}
            icon="location-outline"
            options={neighborhoodOptions}
            selectedValue={options.neighborhood ?? null}
            onSelect={selectNeighborhood}
          />
        )}
        {nearbyCity && <SwitchRow title={formatNearbyCityChoice(intl, nearbyCity.name)} icon="business-outline" isOn={nearbyCity.isChosen} onChange={nearbyCity.setIsChosen} />}
      </ListSection>
    </>
  );
}

/** Chooses the landmarks and neighborhood of the next scene. Each choice applies at once. */
export function LandmarksScreen({navigation}: RootScreenProps<'Landmarks'>): ReactElement {
  const intl = useIntl();
  const city = useSelectedCity();
  const closeSheet = useCallback(() => navigation.goBack(), [navigation]);
  return (
    <FittedSheet title={intl.formatMessage(CREATE_MESSAGES.landmarks)} action={<TextButton label={intl.formatMessage(MESSAGES.done)} onPress={closeSheet} />}>
      {city && <LandmarkForm city={city} />}
    </FittedSheet>
  );
}
