// Metro turns an imported file into a reference that the Expo and Skia loaders accept.
declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}
