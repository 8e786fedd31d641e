import {screen} from '@testing-library/react-native';

import {pressAlertButton, pressControl, renderSceneApp} from '@veduta/app/scenes/testing/renderSceneApp';

async function replaceCode({isResponseLost}) {
  const {network} = await renderSceneApp({route: {name: 'Credits'}});
  let recoveryCode = 'A'.repeat(20);
  network.setHandler('POST /credits/recovery-code', () => ({recoveryCode}));
  network.setHandler('POST /credits/recovery-code/replace', () => {
    recoveryCode = 'B'.repeat(20);
    return isResponseLost ? Promise.reject(new Error('Connection reset')) : {recoveryCode};
  });
  await pressControl('Show my recovery code');
  await pressControl('Replace code');
  await pressAlertButton('Replace');
}

test('shows the code that replaced the old one', async () => {
  await replaceCode({isResponseLost: false});
  expect(await screen.findByText('BBBB-BBBB-BBBB-BBBB-BBBB')).toBeVisible();
});

test('does not go on showing a revoked code when the response is lost', async () => {
  await replaceCode({isResponseLost: true});
  expect(await screen.findByText('BBBB-BBBB-BBBB-BBBB-BBBB')).toBeVisible();
});
