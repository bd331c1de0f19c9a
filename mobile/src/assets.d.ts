// Metro resolves an imported asset to its numeric id in the asset registry.
declare module '*.otf' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
