/** A URL on the web, and on phones a number that expo-asset resolves. */
declare module '*.txt' {
  const asset: string;
  export default asset;
}
