/** Metro gives an asset's URL on the web, and on phones a number that expo-asset resolves. */
declare module '*.tflite' {
  const asset: string;
  export default asset;
}

declare module '@litertjs/core/wasm/*.wasm' {
  const url: string;
  export default url;
}

declare module '@litertjs/core/wasm/litert_wasm_compat_internal.js' {
  const moduleFactory: unknown;
  export default moduleFactory;
}
