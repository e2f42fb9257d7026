declare module '*.css';

declare module '*.wasm?url' {
  const url: string;
  export default url;
}

interface ImportMeta {
  env: { PREVIEW_API_URL?: string };
}
