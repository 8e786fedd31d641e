import base from '@veduta/app/app.json';

export default {
  ...base.expo,
  name: 'Veduta Dev',
  platforms: ['ios', 'android', 'web'],
  web: {favicon: '../app/assets/icon.png'},
};
