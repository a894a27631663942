/** Metro compiles a catalog when it bundles it. */
declare module '*.po' {
  export const messages: import('@lingui/core').Messages;
}
