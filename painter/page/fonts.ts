import notoSerifBold from '@expo-google-fonts/noto-serif/700Bold/NotoSerif_700Bold.ttf';
import latoBlack from 'lato-font/fonts/lato-black/lato-black.woff2';
import latoBold from 'lato-font/fonts/lato-bold/lato-bold.woff2';

export const NAME_FONT_FAMILY = 'VedutaSerif';
export const CAPTION_FONT_FAMILY = 'VedutaSans';

/** Registers the bundled fonts, so that text does not depend on the fonts of the machine. */
export async function loadFonts(): Promise<void> {
  const faces = [
    new FontFace(NAME_FONT_FAMILY, notoSerifBold, {weight: '700'}),
    new FontFace(CAPTION_FONT_FAMILY, latoBold, {weight: '700'}),
    new FontFace(CAPTION_FONT_FAMILY, latoBlack, {weight: '900'}),
  ];
  for (const face of faces) document.fonts.add(await face.load());
}
