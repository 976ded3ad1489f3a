/** In the browser, Metro turns an asset import into the asset's URL. */
declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '*.ttf' {
  const url: string;
  export default url;
}

declare module '*.wav' {
  const url: string;
  export default url;
}
