/** The part of saxen's API that the app uses. The package has no types. */
declare module 'saxen' {
  /** Returns false for malformed attributes. */
  export type GetAttributes = () => Partial<Record<string, string>> | false;

  /** `write` and `end` throw on malformed XML. */
  export class Parser {
    on(
      event: 'openTag',
      listener: (name: string, getAttributes: GetAttributes) => void,
    ): this;
    on(event: 'closeTag', listener: () => void): this;
    on(event: 'text' | 'cdata', listener: (text: string) => void): this;
    write(xml: string): this;
    end(): void;
  }

  /** Replaces character references and XML's five predefined entities, and no others. */
  export function decode(text: string): string;
}
