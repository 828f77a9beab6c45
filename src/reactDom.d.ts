declare module 'react-dom' {
  export function flushSync(render: () => void): void;
}
