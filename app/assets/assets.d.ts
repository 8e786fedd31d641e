// Metro resolves an imported asset to its id in the asset registry.
declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  export {default} from '*.jpg';
}

declare module '*.svg' {
  export {default} from '*.jpg';
}

declare module '*.ttf' {
  export {default} from '*.jpg';
}
