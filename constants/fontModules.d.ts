declare module '*.otf' {
  /** The id under which Metro registers the asset. */
  const assetId: number;
  export default assetId;
}
