import {Alert, Linking} from 'react-native';

import {createPhoneSystem} from '@veduta/app/services/phone/phoneSystem';

function showDialog(changes = {}) {
  const showAlert = jest.spyOn(Alert, 'alert').mockImplementation();
  const result = createPhoneSystem().showDialog({title: 'Delete?', message: 'This is final.', confirmLabel: 'Delete', cancelLabel: 'Keep', isDestructive: true, ...changes});
  const [, , buttons, options] = showAlert.mock.lastCall;
  return {result, buttons, options};
}

test.each([
  ['Delete', true],
  ['Keep', false],
])('pressing %s resolves a dialog to %s', async (label, expectedResult) => {
  const {result, buttons} = showDialog();
  buttons.find(({text}) => text === label).onPress();
  expect(await result).toBe(expectedResult);
});

test('Android’s back gesture does not confirm a dialog', async () => {
  const {result, options} = showDialog();
  options.onDismiss();
  expect(await result).toBe(false);
});

test('a dialog without cancelLabel has one button', () => {
  expect(showDialog({cancelLabel: null}).buttons).toMatchObject([{text: 'Delete'}]);
});

test('a received link is returned once', () => {
  const system = createPhoneSystem();
  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  emitUrl({url: 'veduta://gallery'});
  expect([system.consumeReceivedUrl(), system.consumeReceivedUrl()]).toEqual(['veduta://gallery', null]);
});
