/** Arabic or Hebrew words with the marks, spaces and hyphens between them. */
const RIGHT_TO_LEFT_RUN = /[\p{Script=Arabic}\p{Script=Hebrew}](?:[ -]?[\p{Script=Arabic}\p{Script=Hebrew}\p{Mark}])*/gu;
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** The app's languages run left to right. Without isolation, a number after an Arabic name would move to its left. */
export function isolateRightToLeftRuns(text: string): string {
  return text.replace(RIGHT_TO_LEFT_RUN, run => RIGHT_TO_LEFT_ISOLATE + run + POP_DIRECTIONAL_ISOLATE);
}
