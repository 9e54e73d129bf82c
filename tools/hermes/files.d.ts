// In a Hermes bundle, importing one of these files gives its bytes as base64.
declare module '*.obj' {
  const base64: string;
  export default base64;
}
declare module '*.glb' {
  const base64: string;
  export default base64;
}
declare module '*.sculpt' {
  const base64: string;
  export default base64;
}
