import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import type {Color} from '@veduta/painter/models/kit';
import type {PaperSet} from '@veduta/painter/models/scene/design';

type Mood = 'fair' | 'covered' | 'wet' | 'storm' | 'snow' | 'fog' | 'haze';

const SUNLIGHT: Color = 0xfffaf0;
const SOFT_LIGHT: Color = 0xfff0e0;
const DAWN_LIGHT: Color = 0xffe4d8;
const GOLDEN_LIGHT: Color = 0xffdcb0;
const MOONLIGHT: Color = 0x8484d0;

function createSet(sky: Color[], land: Color[], [cloud, cloudShade]: Color[], light: Color): PaperSet {
  return {sky, land, cloud, cloudShade, light};
}

const DAY_SETS = {
  azure: createSet([0xa8f0ec, 0x60d0f0, 0x38a4ec, 0x2878dc, 0x2050b8], [0x70b4e4, 0x4c8cc8, 0x2c7c98, 0x0c4458], [0xffffff, 0xa8ccf8], SUNLIGHT),
  lagoon: createSet([0xfff0a0, 0xa0ecc8, 0x48ccd8, 0x2098d4, 0x1864b8], [0x68c0d0, 0x3c98b8, 0x208488, 0x084850], [0xffffff, 0xa0dcec], SUNLIGHT),
  cornflower: createSet([0xfff4c0, 0xb0e4fc, 0x74b4fc, 0x4c84ec, 0x3054c8], [0x90acec, 0x6884d0, 0x3c74a0, 0x143c64], [0xfffcf8, 0xb8c0f8], SUNLIGHT),
  summer: createSet([0xffd868, 0xfff0b0, 0x88e0e0, 0x30a8e0, 0x1868c8], [0x80b8d8, 0x5890c0, 0x308088, 0x0c4850], [0xffffff, 0xb0d8f4], 0xfff4dc),
  pearl: createSet([0xfff0c4, 0xf0d4e4, 0xc0c0e4, 0x98a4d4, 0x6c7cb8], [0x9c9cd8, 0x7478bc, 0x486498, 0x1c305c], [0xfff4f0, 0xa4acec], SOFT_LIGHT),
  celadon: createSet([0xfff0b8, 0xd0e8e0, 0xa8c4dc, 0x88a4cc, 0x6480b4], [0x80b0c8, 0x5888b4, 0x34708c, 0x10385c], [0xf8fcf8, 0x94bce4], SOFT_LIGHT),
  teal: createSet([0xffe8a0, 0xb0e0cc, 0x74b8c8, 0x5490bc, 0x40689c], [0x58a4b8, 0x3478a4, 0x205884, 0x0c2850], [0xd8f4f0, 0x5894cc], SOFT_LIGHT),
  iris: createSet([0xffecb8, 0xd4cce8, 0xa4ace0, 0x7c8ccc, 0x5868ac], [0x9084cc, 0x6060b0, 0x3c488c, 0x181e58], [0xece0fc, 0x8084d8], SOFT_LIGHT),
  thunder: createSet([0xf4ec9c, 0x80a4c8, 0x5460b4, 0x383c90, 0x1c2060], [0x6874b8, 0x484c9c, 0x343478, 0x141444], [0xb8bcf0, 0x44489c], SOFT_LIGHT),
  frost: createSet([0xffdcb0, 0xf0b8d8, 0xa4acf4, 0x6884e4, 0x3c54c0], [0x9ca4ec, 0x7080d8, 0x5068b8, 0x1c3078], [0xffffff, 0xacb8fc], 0xfff8f4),
  glacier: createSet([0xffe8b8, 0xb0e4f0, 0x74bcf0, 0x4c8ce0, 0x305cb8], [0x88b8ec, 0x5c90d8, 0x4070b8, 0x143470], [0xffffff, 0x9cccf8], 0xfff8f4),
  mist: createSet([0xffe4c0, 0xe8c8e4, 0xa8b8f0, 0x7ca4e8, 0x4c7cd0], [0x9ca8e8, 0x7088d0, 0x446cac, 0x20446c], [0xfff8f4, 0xd4d8f8], SOFT_LIGHT),
  dust: createSet([0xffe8a8, 0xf8e0c8, 0xb8d4ec, 0x7cacec, 0x487cd0], [0xb8c0e4, 0x8894cc, 0x5874a8, 0x203860], [0xfff4dc, 0xecd8d8], 0xffecd0),
};

const TWILIGHT_SETS = {
  rose: createSet([0xffe898, 0xffb494, 0xec84b4, 0x9070d8, 0x4050bc], [0xd088c0, 0x9468b8, 0x585098, 0x20245c], [0xfff0e0, 0xf0a0c8], DAWN_LIGHT),
  opal: createSet([0xffdc88, 0xffb8a8, 0xc8a8ec, 0x7498ec, 0x345cc4], [0xb89cdc, 0x8078c8, 0x485c9c, 0x182c60], [0xfff0e4, 0xe0b0e4], DAWN_LIGHT),
  mauve: createSet([0xffd488, 0xf89c98, 0xb874c0, 0x6c60c0, 0x343c94], [0xb478b8, 0x7858a8, 0x484488, 0x1c1c54], [0xffd4d0, 0xa47cd0], DAWN_LIGHT),
  flame: createSet([0xffe470, 0xffa048, 0xf05878, 0x9038a8, 0x40288c], [0xd86890, 0x984890, 0x58347c, 0x24184c], [0xffe4a8, 0xf88890], GOLDEN_LIGHT),
  apricot: createSet([0xffe888, 0xffb060, 0xf87c88, 0x8c64c8, 0x2c48a8], [0xdc8498, 0x9860a4, 0x504888, 0x1c2050], [0xffecc0, 0xf89ca4], GOLDEN_LIGHT),
  ember: createSet([0xffcc58, 0xf88058, 0xc0508c, 0x683ca0, 0x2c287c], [0xb85890, 0x784090, 0x443074, 0x1c1444], [0xffb898, 0xa058ac], GOLDEN_LIGHT),
  squall: createSet([0xffb860, 0xc05878, 0x683c98, 0x3c3080, 0x1c1c58], [0x884888, 0x58387c, 0x342c6c, 0x141040], [0xb888c8, 0x48347c], GOLDEN_LIGHT),
  veil: createSet([0xffdc98, 0xffb4a8, 0xe498d0, 0x988ce4, 0x4c64cc], [0xc894d0, 0x9078c8, 0x5c58a8, 0x2c3068], [0xfff0e8, 0xf0c8e4], DAWN_LIGHT),
};

const NIGHT_SETS = {
  sapphire: createSet([0x58b8f0, 0x3878e8, 0x2848c4, 0x1c2890, 0x101458], [0x3454c0, 0x2838a0, 0x1c2478, 0x080c38], [0x8ca8f8, 0x3448b8], MOONLIGHT),
  amethyst: createSet([0xc878e0, 0x7854dc, 0x4038bc, 0x24248c, 0x121454], [0x5444b8, 0x383098, 0x242070, 0x0c0c38], [0xa898f4, 0x483cb4], MOONLIGHT),
  cityGlow: createSet([0xd868a0, 0x8844b4, 0x4c34a4, 0x2c2884, 0x141450], [0x683ca8, 0x402c8c, 0x282068, 0x0c0c34], [0xb880dc, 0x4838a4], MOONLIGHT),
  petrol: createSet([0x40a8d0, 0x2c78c4, 0x2850ac, 0x202c80, 0x10144c], [0x2860a8, 0x203c8c, 0x182468, 0x080c34], [0x70a8e4, 0x284498], MOONLIGHT),
  snowGlow: createSet([0xc8a0f0, 0x8078e8, 0x4850d0, 0x28309c, 0x141c60], [0x6064d0, 0x4448b0, 0x303488, 0x101448], [0xb8b8fc, 0x5058c8], 0xa0a0e8),
  halo: createSet([0xe0a0d0, 0x9878d8, 0x5854bc, 0x2c348c, 0x141c58], [0x786cc8, 0x504ca8, 0x303080, 0x101440], [0xb8a8ec, 0x7c74d0], MOONLIGHT),
};

const {azure, lagoon, cornflower, summer, pearl, celadon, teal, iris, thunder, frost, glacier, mist, dust} = DAY_SETS;
const {rose, opal, mauve, flame, apricot, ember, squall, veil} = TWILIGHT_SETS;
const {sapphire, amethyst, cityGlow, petrol, snowGlow, halo} = NIGHT_SETS;

const PAPER_SETS: Record<WeatherPhrase['time'], Record<Mood, readonly PaperSet[]>> = {
  day: {fair: [azure, lagoon, cornflower], covered: [pearl, celadon], wet: [teal, iris], storm: [thunder], snow: [frost, glacier], fog: [mist], haze: [dust]},
  dawn: {fair: [rose, opal], covered: [mauve], wet: [mauve, iris], storm: [squall], snow: [frost, opal], fog: [veil], haze: [veil]},
  golden: {fair: [flame, apricot], covered: [ember, mauve], wet: [ember, mauve], storm: [squall], snow: [apricot, mauve], fog: [veil], haze: [apricot]},
  night: {fair: [sapphire, amethyst], covered: [cityGlow, petrol], wet: [cityGlow, petrol, amethyst], storm: [cityGlow], snow: [snowGlow], fog: [halo], haze: [halo]},
};

function getMood({sky, precipitation}: WeatherPhrase): Mood {
  if (precipitation === 'thunderstorm') return 'storm';
  if (sky === 'fog') return 'fog';
  if (precipitation === 'snow' || precipitation === 'sleet') return 'snow';
  if (precipitation !== 'none') return 'wet';
  if (sky === 'haze') return 'haze';
  return sky === 'overcast' ? 'covered' : 'fair';
}

/** Returns the sets of papers that suit the hour and the weather. */
export function listPaperSets(phrase: WeatherPhrase): readonly PaperSet[] {
  const mood = getMood(phrase);
  const isHotDay = phrase.time === 'day' && mood === 'fair' && phrase.warmth === 'hot';
  return isHotDay ? [summer, lagoon] : PAPER_SETS[phrase.time][mood];
}
