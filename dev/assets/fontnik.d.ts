declare module 'fontnik' {
  type Callback<Result> = (error: Error | null, result: Result) => void;

  export function load(font: Buffer, callback: Callback<{ points: number[] }[]>): void;
  export function range(
    options: { font: Buffer; start: number; end: number },
    callback: Callback<Buffer>,
  ): void;
}
