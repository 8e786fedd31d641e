import {type ReactElement, useCallback, useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {Platform, StyleSheet, TextInput} from 'react-native';

import {Button, ErrorText, FormContent, Screen, ScreenHeader, Section} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {CREDIT_MESSAGES} from '@veduta/app/components/credits/messages';
import {RecoveryIntro} from '@veduta/app/components/credits/RecoveryIntro';
import {SmallText} from '@veduta/app/components/text';
import {useRestore} from '@veduta/app/hooks/useRestore';
import {formatError} from '@veduta/app/lang/errorMessages';
import type {RootScreenProps} from '@veduta/app/routes';
import {FONT_FAMILIES, HEIGHTS, MAX_FONT_SCALES, RADII, TEXT_STYLES, useTheme} from '@veduta/app/theme';
import {RECOVERY_CODE_LENGTH, recoveryCodeSchema} from '@veduta/domain/recoveryCode';

const LATIN_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

const MESSAGES = defineMessages({
  title: {defaultMessage: 'Enter a code', description: 'Title of the form for a recovery code'},
  intro: {
    defaultMessage: 'Only enter a code of your own. Its credits and scenes will be combined with the ones on this phone.',
    description: 'Explanation above the recovery code field',
  },
  unknown: {defaultMessage: 'We don’t recognize this code. Check it for typos.', description: 'Error under the recovery code field'},
});

export function EnterRecoveryCodeScreen({navigation}: RootScreenProps<'EnterRecoveryCode'>): ReactElement {
  const intl = useIntl();
  const {colors} = useTheme();
  const {mutate, isPending} = useRestore();
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const label = intl.formatMessage(CREDIT_MESSAGES.recoveryCode);

  const changeInput = useCallback((text: string) => {
    setInput(text);
    setErrorMessage(null);
  }, []);

  const submitCode = useCallback(() => {
    const {data: recoveryCode} = recoveryCodeSchema.safeParse(input);
    if (!recoveryCode) {
      setErrorMessage(
        intl.formatMessage(
          {defaultMessage: 'A recovery code has {length, number} letters and digits.', description: 'Error under the recovery code field'},
          {length: RECOVERY_CODE_LENGTH},
        ),
      );
      return;
    }
    mutate(
      {recoveryCode},
      {
        onSuccess: outcome => (outcome === 'nothing_found' ? setErrorMessage(intl.formatMessage(MESSAGES.unknown)) : navigation.goBack()),
        onError: error => setErrorMessage(formatError(intl, error)),
      },
    );
  }, [input, intl, mutate, navigation]);

  return (
    <Screen background="surface">
      <ScreenHeader title={intl.formatMessage(MESSAGES.title)} exit="back" />
      <FormContent>
        <Section gap={16} paddingY={24}>
          <RecoveryIntro icon="keypad-outline" message={intl.formatMessage(MESSAGES.intro)} />
          <Box gap={4}>
            <SmallText weight="bold">{label}</SmallText>
            <TextInput
              maxFontSizeMultiplier={MAX_FONT_SCALES.title}
              aria-label={label}
              value={input}
              placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
              placeholderTextColor={colors.textSecondary}
              autoFocus
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="go"
              keyboardType={LATIN_KEYBOARD_TYPE}
              readOnly={isPending}
              onChangeText={changeInput}
              onSubmitEditing={submitCode}
              style={[styles.field, {color: colors.text, borderColor: errorMessage ? colors.danger : colors.accent}]}
            />
            {errorMessage !== null && <ErrorText>{errorMessage}</ErrorText>}
          </Box>
          <Button label={intl.formatMessage(CREDIT_MESSAGES.restore)} isBusy={isPending} onPress={submitCode} />
        </Section>
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: HEIGHTS.button,
    paddingHorizontal: 12,
    borderWidth: 2,
    borderRadius: RADII.control,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
