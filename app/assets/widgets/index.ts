// `npm run widget-art` renders these files.
import cloudyNight from '@veduta/app/assets/widgets/cloudyNight.jpg';
import dawn from '@veduta/app/assets/widgets/dawn.jpg';
import day from '@veduta/app/assets/widgets/day.jpg';
import fog from '@veduta/app/assets/widgets/fog.jpg';
import golden from '@veduta/app/assets/widgets/golden.jpg';
import haze from '@veduta/app/assets/widgets/haze.jpg';
import night from '@veduta/app/assets/widgets/night.jpg';
import overcast from '@veduta/app/assets/widgets/overcast.jpg';
import rain from '@veduta/app/assets/widgets/rain.jpg';
import snow from '@veduta/app/assets/widgets/snow.jpg';
import storm from '@veduta/app/assets/widgets/storm.jpg';

/** The vector town under each sky, as 9:16 pictures. */
export const TOWN_PICTURES = {cloudyNight, dawn, day, fog, golden, haze, night, overcast, rain, snow, storm};
