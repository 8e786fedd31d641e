import dancingScriptBold from '@expo-google-fonts/dancing-script/700Bold/DancingScript_700Bold.ttf';
import josefinSansBold from '@expo-google-fonts/josefin-sans/700Bold/JosefinSans_700Bold.ttf';
import notoSerifBold from '@expo-google-fonts/noto-serif/700Bold/NotoSerif_700Bold.ttf';
import latoBlack from 'lato-font/fonts/lato-black/lato-black.woff2';
import latoBold from 'lato-font/fonts/lato-bold/lato-bold.woff2';

export const NAME_FONT_FAMILY = 'VedutaSerif';
export const CAPTION_FONT_FAMILY = 'VedutaSans';
export const POSTER_FONT_FAMILY = 'VedutaPoster';
export const SCRIPT_FONT_FAMILY = 'VedutaScript';

/** Registers the bundled fonts, so that text does not depend on the fonts of the machine. */
export async function loadFonts(): Promise<void> {
  const faces = [
    new FontFace(NAME_FONT_FAMILY, notoSerifBold, {weight: '700'}),
    new FontFace(CAPTION_FONT_FAMILY, latoBold, {weight: '700'}),
    new FontFace(CAPTION_FONT_FAMILY, latoBlack, {weight: '900'}),
    new FontFace(POSTER_FONT_FAMILY, josefinSansBold, {weight: '700'}),
    new FontFace(SCRIPT_FONT_FAMILY, dancingScriptBold, {weight: '700'}),
  ];
  for (const face of faces) document.fonts.add(await face.load());
}
