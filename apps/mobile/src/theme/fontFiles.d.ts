/** In the web build, Metro gives a font as its address. */
declare module '*.woff2' {
  const address: string;
  export default address;
}
