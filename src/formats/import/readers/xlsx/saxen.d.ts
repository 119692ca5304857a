/** The part of saxen's API that the app uses. The package ships no types. */
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      listener: (name: string, getAttributes: () => Record<string, string>) => void,
    ): this;
    on(event: 'closeTag', listener: () => void): this;
    on(event: 'text' | 'cdata', listener: (text: string) => void): this;
    /** Throws on malformed XML, as does `end`. */
    write(xml: string): this;
    end(): void;
  }
  export function decode(text: string): string;
}
