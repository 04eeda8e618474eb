declare module '*.png' {
  /** Metro's identifier of the bundled image. */
  const assetId: number;
  export default assetId;
}
